// Metrics about this process. They belong to prom-client's default registry.
import type { RequestHandler } from 'express';
import type { Pool } from 'pg';
import { Counter, Gauge, Histogram } from 'prom-client';

const requestDuration = new Histogram({
  name: 'folego_http_request_duration_seconds',
  help: 'Time from receiving a request to its response or abort',
  labelNames: ['method', 'route', 'status'],
  buckets: [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30],
});

const lastWorkerPass = new Gauge({
  name: 'folego_worker_last_pass_timestamp_seconds',
  help: 'Unix time at which the worker last read its queue',
  labelNames: ['worker'],
});

export const recordRequestDuration: RequestHandler = (
  request,
  response,
  next
) => {
  const stopTimer = requestDuration.startTimer();
  response.on('close', () =>
    stopTimer({
      method: request.method,
      route: request.route?.path ?? 'unmatched',
      status: response.writableFinished ? response.statusCode : 'aborted',
    })
  );
  next();
};

export function recordWorkerPass(workerName: string): void {
  lastWorkerPass.setToCurrentTime({ worker: workerName });
}

export function registerPoolMetrics(pool: Pool): void {
  new Gauge({
    name: 'folego_database_connections_in_use',
    help: 'Connections taken from the pool',
    collect() {
      this.set(pool.totalCount - pool.idleCount);
    },
  });
  new Gauge({
    name: 'folego_database_pool_waiting',
    help: 'Queries and transactions that are waiting for a connection',
    collect() {
      this.set(pool.waitingCount);
    },
  });
  const waitCounter = new Counter({
    name: 'folego_database_pool_waits_total',
    help: 'Connections released while a query or transaction was waiting for one',
  });
  pool.on('release', () => {
    if (pool.waitingCount > pool.idleCount) waitCounter.inc();
  });
}
