import { getNetPayout } from '@folego/core';
import { providerEndpoints } from '@folego/core/provider';
import type { Pool } from 'pg';
import { createHttpClient } from '../demo/httpClient';
import { PROVIDER_API_KEY } from '../settings';
import type { ReturnedPayout } from '../devEndpoints';

/** Reverses the latest payment that is still paid, as the provider would. Returns null if there is none. */
export async function returnLastPayout(
  pool: Pool,
  serverUrl: string
): Promise<ReturnedPayout | null> {
  const { rows } = await pool.query<{
    id: string;
    employerId: string;
    amountCents: number;
    feeCents: number;
  }>(
    `SELECT withdrawals.id, external_id AS "employerId", amount_cents AS "amountCents", fee_cents AS "feeCents"
     FROM withdrawals JOIN employers ON employers.id = employer_id
     WHERE status IN ('paid', 'repaid')
     ORDER BY sequence_number DESC LIMIT 1`
  );
  if (!rows[0]) return null;

  const { id, employerId, amountCents, feeCents } = rows[0];
  const netCents = getNetPayout(amountCents, feeCents);
  const provider = createHttpClient(serverUrl, PROVIDER_API_KEY);
  const { employeeName } = await provider.callEndpoint(
    providerEndpoints.reverseWithdrawal,
    {
      params: { employerId, id },
      body: { netCents, reason: 'Returned by the bank', operator: 'demo' },
    }
  );
  return { id, employeeName, netCents };
}
