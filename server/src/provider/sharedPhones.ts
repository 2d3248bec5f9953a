// A couple can share a phone. A number listed for more people is a manager's or a placeholder, and
// its holder could draw from all of their balances.
import type { FieldError } from '@folego/core';
import type { EmployerScope } from '../employers/employerTransaction';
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

/** Does the same for the employments that earlier batches stored, and unlinks the holder's accounts. */
export async function unlinkSharedPhones(
  { client, employerId }: EmployerScope,
  sharedPhones: Set<string>
): Promise<void> {
  await client.query(
    `WITH cleared AS (
       UPDATE employments
       SET phone = NULL, pix_key = CASE WHEN pix_key ->> 'value' <> listed_phone THEN pix_key END
       WHERE employer_id = $1 AND listed_phone = ANY($2)
       RETURNING id, cpf, listed_phone
     )
     UPDATE accounts SET linked_employment_id = NULL
     FROM cleared
     WHERE accounts.cpf = cleared.cpf AND phone = cleared.listed_phone AND linked_employment_id = cleared.id`,
    [employerId, [...sharedPhones]]
  );
}
