-- Up Migration

CREATE TYPE profile_type AS ENUM ('saver', 'balanced', 'indebted', 'unknown');
CREATE TYPE sign_in_method AS ENUM ('sms', 'password');

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  cpf cpf NOT NULL,
  phone e164_phone NOT NULL,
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
  UNIQUE (cpf, phone)
);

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
