import { getNetPayout } from '@folego/core';
import type { ProcessingWithdrawal } from '@folego/core/provider';
import { z } from 'zod';
import type { Queryable } from '../database/pool';
import { buildPage, LIST_PAGE_SIZE, parseCursor } from '../http/paging';
import { getOrderExpiry } from './deadlines';

interface ProcessingRow extends Omit<
  ProcessingWithdrawal,
  'netCents' | 'createdAt' | 'expiresAt'
> {
  sequenceNumber: number;
  feeCents: number;
  createdAt: Date;
}

export async function listProcessingWithdrawals(
  database: Queryable,
  cursor: string | undefined
) {
  const { rows } = await database.query<ProcessingRow>(
    `SELECT withdrawal.id, type, withdrawal.status, employer.external_id AS "employerId",
            employment.external_id AS "employmentId", amount_cents AS "amountCents", fee_cents AS "feeCents",
            created_at AS "createdAt", attempt_count AS "attemptCount", sequence_number AS "sequenceNumber"
     FROM withdrawals withdrawal
     JOIN employments employment ON employment.id = withdrawal.employment_id
     JOIN employers employer ON employer.id = withdrawal.employer_id
     WHERE settled_at IS NULL AND sequence_number > $1
     ORDER BY sequence_number LIMIT $2`,
    [parseCursor(cursor, z.int()) ?? 0, LIST_PAGE_SIZE + 1]
  );
  const { items, nextCursor } = buildPage(
    rows,
    LIST_PAGE_SIZE,
    (row) => row.sequenceNumber
  );
  return { items: items.map(serializeRow), nextCursor };
}

function serializeRow({
  sequenceNumber,
  feeCents,
  ...row
}: ProcessingRow): ProcessingWithdrawal {
  return {
    ...row,
    netCents: getNetPayout(row.amountCents, feeCents),
    createdAt: row.createdAt.toISOString(),
    expiresAt: getOrderExpiry(row).toISOString(),
  };
}
