import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';
import type { SmsMessage } from '../gateways/smsGateway';
import { startQueueWorker, type QueueWorker } from '../queue/queueWorker';

/** With a delay that doubles from one minute, the attempts span about 17 hours. */
const MAX_ATTEMPTS = 11;

interface QueuedSms extends SmsMessage {
  id: number;
  attemptCount: number;
}

/** Queues each distinct message once. */
export async function enqueueSms(
  database: Queryable,
  messages: SmsMessage[]
): Promise<void> {
  await database.query(
    `INSERT INTO sms_outbox (phone, text)
     SELECT DISTINCT phone, text FROM json_to_recordset($1) AS message (phone text, text text)`,
    [JSON.stringify(messages)]
  );
}

export function startSmsOutboxWorker(context: ServerContext): QueueWorker {
  return startQueueWorker({
    name: 'sms',
    logger: context.logger,
    pollIntervalMs: 500,
    batchSize: 20,
    claimJobs: (limit) => claimDueSms(context.pool, limit),
    processJob: (sms) => deliverSms(context, sms),
  });
}

async function claimDueSms(
  database: Queryable,
  limit: number
): Promise<QueuedSms[]> {
  const { rows } = await database.query<QueuedSms>(
    `WITH due AS MATERIALIZED (
       SELECT id FROM sms_outbox WHERE next_attempt_at <= now() LIMIT $1 FOR UPDATE SKIP LOCKED
     )
     UPDATE sms_outbox
     SET attempt_count = attempt_count + 1,
         next_attempt_at = now() + interval '1 minute' * 2 ^ attempt_count
     FROM due WHERE sms_outbox.id = due.id
     RETURNING due.id, phone, text, attempt_count AS "attemptCount"`,
    [limit]
  );
  return rows;
}

async function deliverSms(
  { pool, smsGateway, logger }: ServerContext,
  { id, phone, text, attemptCount }: QueuedSms
): Promise<void> {
  if (attemptCount <= MAX_ATTEMPTS) await smsGateway.sendSms({ phone, text });
  else
    logger.error({ smsId: id }, `SMS discarded after ${MAX_ATTEMPTS} attempts`);
  await pool.query('DELETE FROM sms_outbox WHERE id = $1', [id]);
}
