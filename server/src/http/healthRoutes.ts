import { healthEndpoints } from '@folego/core';
import type { Express } from 'express';
import type { ServerContext } from '../context';
import { runMonitoringQuery } from '../database/pool';

export function registerHealthRoutes(
  app: Express,
  { pool }: ServerContext
): void {
  const { getHealth, getLiveness } = healthEndpoints;
  app.get(getHealth.path, async (_request, response) => {
    await runMonitoringQuery(pool, 'SELECT 1');
    response.status(getHealth.status).end();
  });
  app.get(getLiveness.path, (_request, response) => {
    response.status(getLiveness.status).end();
  });
}
