import type { FieldError } from '@folego/core';
import type { EmployerScope } from '../employers/employerTransaction';
import type { IndexedRow } from './batch';
import type { CleanEmployment, StoredVersion } from './employmentRepository';

type Contract = Pick<
  CleanEmployment,
  'id' | 'cpf' | 'admissionDate' | 'grossMonthlySalaryCents'
>;

/** Finds the rows that would move a debt to another person or undo a termination run. */
export async function findForbiddenChanges(
  { client }: EmployerScope,
  rows: IndexedRow<CleanEmployment>[],
  storedById: Map<string, StoredVersion>
): Promise<FieldError[]> {
  const changes = rows.flatMap(({ index, id, cpf, status }) => {
    const stored = storedById.get(id);
    if (!stored) return [];
    const isCpfChanged = cpf !== stored.cpf;
    const isReinstated =
      stored.status === 'terminated' && status !== 'terminated';
    return isCpfChanged || isReinstated
      ? { index, id: stored.employmentId, isCpfChanged, isReinstated }
      : [];
  });
  const result = await client.query<FieldError>(
    `WITH change AS (
       SELECT * FROM json_to_recordset($1)
         AS input (index integer, id uuid, "isCpfChanged" boolean, "isReinstated" boolean)
     )
     SELECT index, 'cpf' AS field, 'cannot change once the employment has a withdrawal' AS reason
     FROM change
     WHERE "isCpfChanged" AND EXISTS (SELECT FROM withdrawals WHERE employment_id = change.id)
     UNION ALL
     SELECT index, 'status', 'must stay terminated after a termination run; a rehire needs a new id'
     FROM change
     WHERE "isReinstated" AND EXISTS (SELECT FROM termination_run_members WHERE employment_id = change.id)
     ORDER BY index`,
    [JSON.stringify(changes)]
  );
  return result.rows;
}

/** Finds the new ids that repeat another employment, such as 123 for 000123, and would double its limits. */
export async function findDuplicateEmployments(
  { client, employerId }: EmployerScope,
  rows: IndexedRow<CleanEmployment>[],
  storedById: Map<string, StoredVersion>
): Promise<FieldError[]> {
  const newRows = rows.filter(({ id }) => !storedById.has(id));
  const updatedRows = rows.filter(({ id }) => storedById.has(id));
  const stored = await client.query<Contract>(
    `SELECT external_id AS id, cpf, admission_date AS "admissionDate",
            gross_monthly_salary_cents AS "grossMonthlySalaryCents"
     FROM employments WHERE employer_id = $1 AND cpf = ANY($2)`,
    [employerId, newRows.map(({ cpf }) => cpf)]
  );

  const contractsByCpf = new Map<string, Contract[]>();
  const addContract = (contract: Contract) =>
    contractsByCpf.set(contract.cpf, [
      ...(contractsByCpf.get(contract.cpf) ?? []),
      contract,
    ]);
  [...stored.rows, ...updatedRows].forEach(addContract);

  return newRows.flatMap((row) => {
    const original = contractsByCpf
      .get(row.cpf)
      ?.find((other) => isSameContract(row, other));
    addContract(row);
    if (!original) return [];
    const reason = `"${row.id}" is new, but repeats employment "${original.id}", with the same cpf and admissionDate`;
    return { index: row.index, field: 'id', reason };
  });
}

function isSameContract(first: Contract, second: Contract): boolean {
  const hasSameGross =
    first.grossMonthlySalaryCents === second.grossMonthlySalaryCents;
  const hasSameNumber =
    first.id.replace(/^0+/, '') === second.id.replace(/^0+/, '');
  return (
    first.admissionDate === second.admissionDate &&
    (hasSameGross || hasSameNumber)
  );
}
