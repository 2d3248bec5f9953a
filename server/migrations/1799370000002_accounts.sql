-- Up Migration

CREATE TYPE profile_type AS ENUM ('saver', 'balanced', 'indebted', 'unknown');
CREATE TYPE sign_in_method AS ENUM ('sms', 'password');

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  cpf cpf NOT NULL,
  phone e164_phone NOT NULL,
  -- Not unique: an address is unverified, so its first claimant must not block its owner.
  email text COLLATE "C",
  -- Equal for all accounts with one email, so that a sign-in computes a single hash.
  password_salt bytea,
  password_hash text,
  credentials_set_at timestamptz,
  -- The link is in effect only while the employment has the same cpf and phone.
  linked_employment_id uuid REFERENCES employments,
  has_cpf_pix_key boolean NOT NULL DEFAULT false,
  profile_type profile_type NOT NULL DEFAULT 'unknown',
  -- Maps an article id to the time it was first read.
  article_reads jsonb NOT NULL DEFAULT '{}',
  bill_reminders_enabled boolean NOT NULL DEFAULT true,
  payment_updates_enabled boolean NOT NULL DEFAULT true,
  push_token text,
  device_time_zone text,
  created_at timestamptz NOT NULL,
  UNIQUE (cpf, phone),
  CONSTRAINT credentials_are_complete CHECK (
    num_nulls(email, password_salt, password_hash, credentials_set_at) IN (0, 4)
  )
);
CREATE INDEX accounts_by_credentials ON accounts (email, password_hash) WHERE email IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  sign_in_method sign_in_method NOT NULL,
  access_token_hash bytea NOT NULL UNIQUE,
  access_expires_at timestamptz NOT NULL,
  refresh_token_hash bytea NOT NULL UNIQUE,
  refresh_expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_account ON sessions (account_id);

CREATE TABLE sms_codes (
  cpf cpf NOT NULL,
  phone e164_phone NOT NULL,
  code_hash bytea NOT NULL,
  remaining_attempts smallint NOT NULL CHECK (remaining_attempts >= 0),
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (cpf, phone)
);

-- rate-limiter-flexible defines these columns and their order. expire is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
