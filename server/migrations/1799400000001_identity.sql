-- Up Migration

-- An account can use an employment only while payroll holds the account's CPF and phone for it.
CREATE VIEW account_employments AS
SELECT account.id AS account_id, employment.id AS employment_id, employment.employer_id,
       employment.id IS NOT DISTINCT FROM account.linked_employment_id AS is_linked
FROM accounts account
JOIN employments employment USING (cpf, phone);

ALTER TABLE employments
  -- The end of the hold that follows payroll's change of a linked phone.
  ADD COLUMN hold_until timestamptz,
  -- Set while the provider blocks the employment.
  ADD COLUMN blocked_at timestamptz;
