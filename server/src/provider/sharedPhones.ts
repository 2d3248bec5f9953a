// A couple can share a phone. A number listed for more people is a manager's or a placeholder, and
// its holder could draw from all of their balances.
import type { FieldError } from '@folego/core';
import { deleteCredentials } from '../accounts/repository';
import type { EmployerScope } from '../employers/employerTransaction';
import type { ContactChange } from '../employments/contactChanges';
import type { IndexedRow } from './batch';
import type { CleanEmployment } from './employmentRepository';

const MAX_CPFS_PER_PHONE = 2;

/** Finds the phones of `rows` that too many CPFs will list once the rows are stored. */
export async function findSharedPhones(
  { client, employerId }: EmployerScope,
  rows: CleanEmployment[]
): Promise<Set<string>> {
  const stored = await client.query<
    Pick<CleanEmployment, 'id' | 'cpf' | 'phone' | 'status'>
  >(
    `SELECT external_id AS id, cpf, listed_phone AS phone, status
     FROM employments WHERE employer_id = $1 AND listed_phone = ANY($2)`,
    [employerId, rows.map(({ phone }) => phone)]
  );
  const employmentById = new Map(
    [...stored.rows, ...rows].map((row) => [row.id, row])
  );

  const cpfsByPhone = new Map<string, Set<string>>();
  for (const { cpf, phone, status } of employmentById.values()) {
    if (phone && status !== 'terminated')
      cpfsByPhone.set(
        phone,
        (cpfsByPhone.get(phone) ?? new Set<string>()).add(cpf)
      );
  }
  return new Set(
    [...cpfsByPhone]
      .filter(([, cpfs]) => cpfs.size > MAX_CPFS_PER_PHONE)
      .map(([phone]) => phone)
  );
}

/** Takes `sharedPhones` out of `rows`, also as Pix keys. `listedPhone` keeps the count for later batches. */
export function removeSharedPhones(
  rows: IndexedRow<CleanEmployment>[],
  sharedPhones: Set<string>
) {
  const warnings: FieldError[] = [];
  const reason = `is a phone listed for more than ${MAX_CPFS_PER_PHONE} CPFs`;
  const safeRows = rows.map((row) => {
    const { index, phone, pixKey } = row;
    const isPhoneShared = phone !== null && sharedPhones.has(phone);
    const isPixKeyShared = pixKey !== null && sharedPhones.has(pixKey.value);
    if (isPhoneShared) warnings.push({ index, field: 'phone', reason });
    if (isPixKeyShared) warnings.push({ index, field: 'pixKey', reason });
    return {
      ...row,
      listedPhone: phone,
      phone: isPhoneShared ? null : phone,
      pixKey: isPixKeyShared ? null : pixKey,
    };
  });
  return { rows: safeRows, warnings };
}

/**
 * Does the same for the stored employments, and returns their changes. The holder may have set a
 * password, which must not pass to the account that links the employment next.
 */
export async function clearStoredPhones(
  { client, employerId }: EmployerScope,
  sharedPhones: Set<string>
): Promise<ContactChange[]> {
  const { rows } = await client.query<{
    employmentId: string;
    previousPhone: string;
    accountId: string | null;
  }>(
    `UPDATE employments employment
     SET phone = NULL, pix_key = CASE WHEN pix_key ->> 'value' <> listed_phone THEN pix_key END
     WHERE employer_id = $1 AND listed_phone = ANY($2) AND phone IS NOT NULL
     RETURNING id AS "employmentId", listed_phone AS "previousPhone",
               (SELECT account_id FROM account_employments WHERE employment_id = employment.id) AS "accountId"`,
    [employerId, [...sharedPhones]]
  );
  for (const { accountId } of rows) {
    if (accountId) await deleteCredentials(client, accountId);
  }
  return rows.map(({ employmentId, previousPhone }) => ({
    employmentId,
    previousPhone,
    phone: null,
    hasDestinationChanged: false,
  }));
}
