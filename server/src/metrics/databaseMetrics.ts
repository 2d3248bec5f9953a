// Metrics about the shared database, so every process reports the same values.
import { MAX_REPORT_AGE_DAYS } from '@folego/core';
import { Gauge } from 'prom-client';
import type { ServerContext } from '../context';
import { runMonitoringQuery } from '../database/pool';

const GAUGES = {
  paymentQueueDepth: new Gauge({
    name: 'folego_payment_queue_depth',
    help: 'Withdrawals with no final outcome',
  }),
  oldestPaymentAgeSeconds: new Gauge({
    name: 'folego_oldest_processing_payment_age_seconds',
    help: 'Age of the oldest withdrawal with no final outcome, or 0',
  }),
  overduePaymentCount: new Gauge({
    name: 'folego_overdue_payments',
    help: 'Withdrawals whose final outcome is overdue',
  }),
  smsQueueDepth: new Gauge({
    name: 'folego_sms_queue_depth',
    help: 'SMS messages that are waiting to be sent',
  }),
  staleEmployerCount: new Gauge({
    name: 'folego_stale_employers',
    help: 'Employers with an active employment whose payroll data is stale',
  }),
};

type GaugeValues = Record<keyof typeof GAUGES, number>;

/** While the database is unavailable the gauges are NaN, and the other metrics stay readable. */
export async function updateDatabaseMetrics(
  context: ServerContext,
  overdueAfterMs: number
): Promise<void> {
  const values = await selectGaugeValues(context, overdueAfterMs).catch(
    (error) =>
      context.logger.warn({ error }, 'Reading the database metrics failed')
  );
  for (const [key, gauge] of Object.entries(GAUGES))
    gauge.set(values?.[key as keyof GaugeValues] ?? NaN);
}

async function selectGaugeValues(
  { pool, clock }: ServerContext,
  overdueAfterMs: number
): Promise<GaugeValues> {
  const { rows } = await runMonitoringQuery<GaugeValues>(
    pool,
    `WITH unsettled AS (
       SELECT date_part('epoch', $1::timestamptz - created_at) AS age_seconds
       FROM withdrawals WHERE settled_at IS NULL
     ), stale_employers AS (
       SELECT id FROM employers
       WHERE last_batch_at < $1::timestamptz - make_interval(days => $3)
         AND EXISTS (SELECT id FROM employments WHERE employer_id = employers.id AND status = 'active')
     )
     SELECT count(*) AS "paymentQueueDepth",
            coalesce(max(age_seconds), 0) AS "oldestPaymentAgeSeconds",
            count(*) FILTER (WHERE age_seconds > $2) AS "overduePaymentCount",
            (SELECT count(*) FROM sms_outbox) AS "smsQueueDepth",
            (SELECT count(*) FROM stale_employers) AS "staleEmployerCount"
     FROM unsettled`,
    [clock.getTime(), overdueAfterMs / 1000, MAX_REPORT_AGE_DAYS]
  );
  return rows[0]!;
}
