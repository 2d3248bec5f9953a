-- Up Migration

ALTER TABLE employers
  ADD COLUMN pay_day_of_month smallint CHECK (pay_day_of_month BETWEEN 1 AND 31),
  ADD COLUMN max_monthly_pay_cents cents NOT NULL DEFAULT 5000000,
  -- When the server last accepted a batch.
  ADD COLUMN last_batch_at timestamptz;

UPDATE employers SET last_batch_at = report.updated_at
FROM (
  SELECT employer_id, max(updated_at) AS updated_at
  FROM (
    SELECT employer_id, updated_at FROM employments
    UNION ALL
    SELECT employer_id, updated_at FROM commissions
    UNION ALL
    SELECT employer_id, work_days.updated_at FROM work_days JOIN employments ON id = employment_id
  ) batch_row
  GROUP BY employer_id
) report
WHERE report.employer_id = employers.id;

ALTER TABLE employments
  ADD COLUMN thirteenth_base_cents cents,
  -- The number that payroll lists. It is also in phone unless over two CPFs share it.
  ADD COLUMN listed_phone e164_phone,
  -- The employee's own monthly limit, as a PersonalLimit; null if never set.
  ADD COLUMN personal_limit jsonb;

UPDATE employments SET listed_phone = phone;
CREATE INDEX employments_by_listed_phone ON employments (employer_id, listed_phone);

-- The holder of a placeholder number loses the employments that list it, and any password.
WITH placeholder AS (
  SELECT employer_id, phone FROM employments
  GROUP BY employer_id, phone
  HAVING phone ~ '(\d)\1{7}$' OR count(DISTINCT cpf) FILTER (WHERE status <> 'terminated') > 2
), cleared AS (
  UPDATE employments SET phone = NULL
  FROM placeholder
  WHERE employments.employer_id = placeholder.employer_id AND employments.phone = placeholder.phone
  RETURNING employments.cpf, placeholder.phone
)
UPDATE accounts SET email = NULL, password_salt = NULL, password_hash = NULL, credentials_set_at = NULL
FROM cleared WHERE accounts.cpf = cleared.cpf AND accounts.phone = cleared.phone;

UPDATE employments SET phone_before_hold = stale_links.phone
FROM stale_links WHERE employments.id = stale_links.employment_id AND phone_before_hold IS NULL;

-- Confirmed after its payroll closed, so that paycheck does not pay it.
ALTER TABLE commissions ADD COLUMN is_late boolean NOT NULL DEFAULT false;
CREATE INDEX commissions_pending ON commissions (employment_id) WHERE status = 'pending';
