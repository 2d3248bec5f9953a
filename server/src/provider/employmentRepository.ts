import type { Contacts, EmploymentRow } from '@folego/core/provider';
import type { EmployerScope } from '../employers/employerTransaction';

/** A batch row without the values that cannot be used. */
export type CleanEmployment = Omit<EmploymentRow, keyof Contacts> & Contacts;

/** What a batch row replaces. */
export interface StoredVersion
  extends Contacts, Pick<EmploymentRow, 'id' | 'cpf' | 'status'> {
  /** The server's id; `id` is the provider's. */
  employmentId: string;
  updatedAt: Date;
}

export const UPSERT_EMPLOYMENTS = `
  INSERT INTO employments (
    employer_id, external_id, cpf, name, phone, listed_phone, pix_key, bank_account,
    gross_monthly_salary_cents, net_monthly_salary_cents, thirteenth_base_cents,
    admission_date, status, updated_at
  )
  SELECT $1, input.* FROM json_to_recordset($2) AS input (
    id text, cpf text, name text, phone text, "listedPhone" text, "pixKey" jsonb, "bankAccount" jsonb,
    "grossMonthlySalaryCents" integer, "netMonthlySalaryCents" integer, "thirteenthBaseCents" integer,
    "admissionDate" date, status employment_status, "updatedAt" timestamptz
  )
  ON CONFLICT (employer_id, external_id) DO UPDATE
  SET cpf = excluded.cpf, name = excluded.name, phone = excluded.phone,
      listed_phone = excluded.listed_phone, pix_key = excluded.pix_key,
      bank_account = excluded.bank_account,
      gross_monthly_salary_cents = excluded.gross_monthly_salary_cents,
      net_monthly_salary_cents = excluded.net_monthly_salary_cents,
      thirteenth_base_cents = excluded.thirteenth_base_cents,
      admission_date = excluded.admission_date, status = excluded.status,
      updated_at = excluded.updated_at`;

export async function selectStoredEmployments(
  { client, employerId }: EmployerScope,
  externalIds: string[]
): Promise<Map<string, StoredVersion>> {
  const { rows } = await client.query<StoredVersion>(
    `SELECT id AS "employmentId", external_id AS id, cpf, status, updated_at AS "updatedAt",
            phone, pix_key AS "pixKey", bank_account AS "bankAccount"
     FROM employments WHERE employer_id = $1 AND external_id = ANY($2)`,
    [employerId, externalIds]
  );
  return new Map(rows.map((row) => [row.id, row]));
}
