-- Up Migration

CREATE TYPE payroll_kind AS ENUM ('monthly', 'thirteenthFirst', 'thirteenthFinal', 'termination');

CREATE TABLE payroll_runs (
  -- Ascends in the order of opening.
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  employer_id integer NOT NULL REFERENCES employers,
  external_id text COLLATE "C" NOT NULL,
  kind payroll_kind NOT NULL,
  month year_month NOT NULL,
  year integer GENERATED ALWAYS AS (left(month, 4)::integer) STORED,
  -- When false, payroll_run_members lists the employments.
  covers_all_employments boolean NOT NULL,
  opened_at timestamptz NOT NULL,
  closed_at timestamptz,
  UNIQUE (employer_id, external_id),
  CONSTRAINT coverage_matches_kind CHECK (
    kind = 'thirteenthFirst' OR covers_all_employments = (kind <> 'termination')
  )
);
CREATE UNIQUE INDEX one_monthly_run_per_month ON payroll_runs (employer_id, month)
  WHERE kind = 'monthly';
CREATE UNIQUE INDEX one_open_monthly_run ON payroll_runs (employer_id)
  WHERE kind = 'monthly' AND closed_at IS NULL;
CREATE UNIQUE INDEX one_final_run_per_year ON payroll_runs (employer_id, year)
  WHERE kind = 'thirteenthFinal';
CREATE INDEX payroll_runs_covering_all ON payroll_runs (employer_id, year)
  WHERE covers_all_employments;
CREATE INDEX payroll_runs_open ON payroll_runs (employer_id) WHERE closed_at IS NULL;

CREATE TABLE payroll_run_members (
  run_id integer NOT NULL REFERENCES payroll_runs ON DELETE CASCADE,
  employment_id uuid NOT NULL REFERENCES employments,
  PRIMARY KEY (run_id, employment_id)
);
CREATE INDEX payroll_run_members_by_employment ON payroll_run_members (employment_id);

CREATE VIEW termination_run_members AS
SELECT member.employment_id
FROM payroll_run_members member
JOIN payroll_runs run ON run.id = member.run_id
WHERE run.kind = 'termination';

CREATE TABLE payroll_deductions (
  run_id integer NOT NULL REFERENCES payroll_runs ON DELETE CASCADE,
  withdrawal_id uuid NOT NULL REFERENCES withdrawals,
  frozen_cents cents NOT NULL CHECK (frozen_cents > 0),
  -- Null while the run is open.
  deducted_cents cents CHECK (deducted_cents <= frozen_cents),
  PRIMARY KEY (withdrawal_id, run_id)
);
CREATE INDEX payroll_deductions_by_run ON payroll_deductions (run_id);
CREATE UNIQUE INDEX one_open_run_per_withdrawal ON payroll_deductions (withdrawal_id)
  WHERE deducted_cents IS NULL;

CREATE TABLE thirteenth_instalments (
  run_id integer NOT NULL REFERENCES payroll_runs,
  employment_id uuid NOT NULL REFERENCES employments,
  year integer NOT NULL,
  paid_cents cents NOT NULL,
  PRIMARY KEY (run_id, employment_id)
);
CREATE INDEX thirteenth_instalments_by_year ON thirteenth_instalments (employment_id, year);
