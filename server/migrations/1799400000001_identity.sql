-- Up Migration

-- An account can use an employment only while payroll holds the account's CPF and phone for it.
CREATE VIEW account_employments AS
SELECT account.id AS account_id, employment.id AS employment_id, employment.employer_id,
       employment.id IS NOT DISTINCT FROM account.linked_employment_id AS is_linked,
       employment.status = 'active' AS is_active
FROM accounts account
JOIN employments employment USING (cpf, phone);

-- The employment whose phone payroll last changed. Unlike the link, it survives a switch.
ALTER TABLE accounts ADD COLUMN lost_employment_id uuid REFERENCES employments;

-- The links that payroll broke by changing or clearing the employment's phone.
CREATE VIEW stale_links AS
SELECT account.id AS account_id, employment.id AS employment_id, account.phone
FROM accounts account
JOIN employments employment USING (cpf)
WHERE account.linked_employment_id IS NOT NULL
  AND employment.id IN (account.linked_employment_id, account.lost_employment_id)
  AND employment.phone IS DISTINCT FROM account.phone;
CREATE INDEX accounts_by_linked_employment ON accounts (linked_employment_id);

-- The accounts to which an employment's hold or block applies. An account with a stale link is
-- among them, because its password and bills pass to the account that links the employment next.
CREATE VIEW protected_accounts AS
SELECT account_id, employment_id FROM account_employments
UNION ALL
SELECT account_id, employment_id FROM stale_links;

ALTER TABLE employments
  -- The end of the hold that follows payroll's change of a linked phone.
  ADD COLUMN hold_until timestamptz,
  -- The linked phone before the latest hold began. Restoring it ends the hold.
  ADD COLUMN phone_before_hold e164_phone,
  -- Set while the provider blocks the employment.
  ADD COLUMN blocked_at timestamptz,
  -- Of the latest block, also after it is lifted.
  ADD COLUMN block_reason text,
  ADD COLUMN block_operator text;

UPDATE employments SET phone_before_hold = stale_links.phone
FROM stale_links WHERE employments.id = stale_links.employment_id;

ALTER TABLE accounts
  -- The e-mail address and password came from a merged account.
  ADD COLUMN has_inherited_credentials boolean NOT NULL DEFAULT false,
  -- An account of another CPF has had the same e-mail address and password.
  ADD COLUMN has_shared_credentials boolean NOT NULL DEFAULT false,
  -- Only the settings that the employee has set, so that a merge can tell them from defaults.
  ADD COLUMN notification_choices jsonb NOT NULL DEFAULT '{}';

UPDATE accounts SET has_shared_credentials = true
FROM accounts other
WHERE other.email = accounts.email AND other.password_hash = accounts.password_hash
  AND other.cpf <> accounts.cpf;

UPDATE accounts
SET notification_choices = jsonb_build_object('billReminders', bill_reminders_enabled,
                                              'paymentUpdates', payment_updates_enabled)
WHERE NOT (bill_reminders_enabled AND payment_updates_enabled);

ALTER TABLE accounts DROP COLUMN bill_reminders_enabled, DROP COLUMN payment_updates_enabled;
ALTER TABLE accounts
  ADD COLUMN bill_reminders_enabled boolean NOT NULL
    GENERATED ALWAYS AS (coalesce((notification_choices -> 'billReminders')::boolean, true)) STORED,
  ADD COLUMN payment_updates_enabled boolean NOT NULL
    GENERATED ALWAYS AS (coalesce((notification_choices -> 'paymentUpdates')::boolean, true)) STORED;

-- Like a password session, it needs the SMS step: a thief may have held the number.
ALTER TYPE sign_in_method ADD VALUE 'smsDuringBlock';

CREATE TYPE session_end_reason AS ENUM (
  'accountDeleted', 'signedInElsewhere', 'passwordChanged', 'phoneChanged', 'blocked'
);

-- Lets a refresh say why its session ended. A row refers to no account.
CREATE TABLE ended_sessions (
  refresh_token_hash bytea PRIMARY KEY,
  reason session_end_reason NOT NULL,
  expires_at timestamptz NOT NULL
);
