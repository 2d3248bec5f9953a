-- Up Migration

CREATE DOMAIN cents AS integer CHECK (VALUE BETWEEN 0 AND 1000000000);
CREATE DOMAIN year_month AS text COLLATE "C" CHECK (VALUE ~ '^[0-9]{4}-(0[1-9]|1[0-2])$');
CREATE DOMAIN cpf AS text COLLATE "C" CHECK (VALUE ~ '^[0-9]{11}$');
CREATE DOMAIN e164_phone AS text COLLATE "C" CHECK (VALUE ~ '^\+55[0-9]{11}$');

CREATE TYPE employment_status AS ENUM ('active', 'suspended', 'terminated');
CREATE TYPE commission_status AS ENUM ('pending', 'confirmed', 'cancelled');

-- external_id columns hold the provider's own ids.
CREATE TABLE employers (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  external_id text COLLATE "C" NOT NULL UNIQUE,
  name text NOT NULL,
  benefits text[] NOT NULL CHECK (benefits <@ '{salary,thirteenth,commission,billPay}'),
  advance_cap_pct smallint NOT NULL CHECK (advance_cap_pct BETWEEN 10 AND 50),
  fee_per_advance_cents cents NOT NULL,
  monthly_advance_limit integer NOT NULL CHECK (monthly_advance_limit >= 0),
  payroll_cutoff_day smallint NOT NULL CHECK (payroll_cutoff_day BETWEEN 1 AND 28),
  first_payroll_month year_month NOT NULL,
  time_zone text NOT NULL
);

CREATE TABLE employments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  employer_id integer NOT NULL REFERENCES employers,
  external_id text COLLATE "C" NOT NULL,
  cpf cpf NOT NULL,
  name text NOT NULL,
  phone e164_phone,
  pix_key jsonb,
  bank_account jsonb,
  gross_monthly_salary_cents cents NOT NULL,
  net_monthly_salary_cents cents NOT NULL,
  admission_date date NOT NULL,
  status employment_status NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (employer_id, external_id)
);
CREATE INDEX employments_by_cpf ON employments (cpf);

CREATE TABLE work_days (
  employment_id uuid NOT NULL REFERENCES employments,
  month year_month NOT NULL,
  days_worked smallint NOT NULL CHECK (days_worked BETWEEN 0 AND days_in_month),
  days_in_month smallint NOT NULL CHECK (days_in_month BETWEEN 28 AND 31),
  absences smallint NOT NULL CHECK (absences BETWEEN 0 AND 31),
  prepaid_cents cents NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (employment_id, month)
);

CREATE TABLE commissions (
  employer_id integer NOT NULL REFERENCES employers,
  external_id text COLLATE "C" NOT NULL,
  employment_id uuid NOT NULL REFERENCES employments,
  sale_date date NOT NULL,
  payroll_month year_month NOT NULL,
  amount_cents cents NOT NULL,
  status commission_status NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (employer_id, external_id)
);
CREATE INDEX commissions_by_payroll_month ON commissions (employment_id, payroll_month);
