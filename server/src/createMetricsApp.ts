import express, { type Express } from 'express';
import { collectDefaultMetrics, register } from 'prom-client';
import type { ServerContext } from './context';
import { updateDatabaseMetrics } from './metrics/databaseMetrics';
import { registerPoolMetrics } from './metrics/processMetrics';
import { OVERDUE_AFTER_MS } from './payments/deadlines';

/** Serves `GET /metrics` in Prometheus' text format. Call it once per process. */
export function createMetricsApp(context: ServerContext): Express {
  collectDefaultMetrics();
  registerPoolMetrics(context.pool);

  return express().get('/metrics', async (_request, response) => {
    await updateDatabaseMetrics(context, OVERDUE_AFTER_MS);
    response.type(register.contentType).end(await register.metrics());
  });
}
