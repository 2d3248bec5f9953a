import type { EmploymentSummary } from '@folego/core';
import type { Queryable } from '../database/pool';
import {
  listDestinations,
  maskWithFingerprint,
  type AdvanceDestination,
} from '../destinations/destinations';
import {
  createNotLinkedError,
  requireLinkedEmployment,
  type Session,
} from '../sessions/session';
import {
  selectAccountSnapshots,
  selectPayrollContext,
  selectSnapshot,
  type SnapshotRow,
} from './repository';
import {
  buildPayrollContext,
  buildSummary,
  type PayrollContext,
} from './summary';

/** An employment's financial state at one instant. */
export interface EmploymentSnapshot {
  summary: EmploymentSummary;
  /** Unmasked; never sent to the app. */
  destinations: AdvanceDestination[];
}

export async function loadLinkedSnapshot(
  database: Queryable,
  session: Session,
  now: Date
): Promise<EmploymentSnapshot> {
  const row = await selectSnapshot(
    database,
    requireLinkedEmployment(session).id,
    now
  );
  return buildLinkedSnapshot(row, session, now);
}

export function buildLinkedSnapshot(
  row: SnapshotRow,
  session: Session,
  now: Date
): EmploymentSnapshot {
  // Payroll can have changed the phone since the request was authenticated.
  if (row.accountId !== session.accountId) throw createNotLinkedError();
  return buildSnapshot(row, now);
}

export async function loadPayrollContext(
  database: Queryable,
  employmentId: string,
  now: Date
): Promise<PayrollContext> {
  return buildPayrollContext(
    await selectPayrollContext(database, employmentId, now)
  );
}

export async function loadSummary(
  database: Queryable,
  employmentId: string,
  now: Date
): Promise<EmploymentSummary> {
  return buildSnapshot(await selectSnapshot(database, employmentId, now), now)
    .summary;
}

/** Loads every employment that the account can use, linked or not. */
export async function loadAccountSummaries(
  database: Queryable,
  accountId: string,
  now: Date
): Promise<EmploymentSummary[]> {
  const rows = await selectAccountSnapshots(database, accountId, now);
  return rows.map((row) => buildSnapshot(row, now).summary);
}

function buildSnapshot(row: SnapshotRow, now: Date): EmploymentSnapshot {
  const { cpf, hasCpfPixKey } = row;
  const destinations = listDestinations(row, { cpf, hasCpfPixKey });
  return {
    summary: buildSummary(row, destinations.map(maskWithFingerprint), now),
    destinations,
  };
}
