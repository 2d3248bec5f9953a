-- Up Migration

CREATE TYPE ledger_entry_kind AS ENUM (
  'payout', 'deduction', 'reversal', 'repayment', 'writeOff', 'refund'
);
CREATE TYPE failure_code AS ENUM ('PROVIDER_REJECTED', 'PAYOUT_RETURNED');
CREATE TYPE payment_outcome AS ENUM ('paid', 'failed', 'returned');

CREATE TABLE ledger_adjustments (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  employer_id integer NOT NULL REFERENCES employers,
  external_id text COLLATE "C" NOT NULL,
  employment_id uuid NOT NULL REFERENCES employments,
  kind ledger_entry_kind NOT NULL CHECK (kind IN ('repayment', 'writeOff', 'refund')),
  amount_cents cents NOT NULL CHECK (amount_cents > 0),
  withdrawal_id uuid REFERENCES withdrawals,
  reason text NOT NULL,
  operator text NOT NULL,
  created_at timestamptz NOT NULL,
  voided_at timestamptz,
  void_reason text,
  void_operator text,
  UNIQUE (employer_id, external_id),
  CONSTRAINT void_is_complete CHECK (num_nulls(voided_at, void_reason, void_operator) IN (0, 3))
);

-- Each outcome that the provider, and not the gateway, gave to a withdrawal.
CREATE TABLE payment_decisions (
  withdrawal_id uuid NOT NULL REFERENCES withdrawals,
  id bigint GENERATED ALWAYS AS IDENTITY,
  outcome payment_outcome NOT NULL,
  reference text,
  reason text NOT NULL,
  operator text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (withdrawal_id, id)
);

CREATE TABLE ledger_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  withdrawal_id uuid NOT NULL REFERENCES withdrawals,
  -- A copy of the withdrawal's.
  employer_id integer NOT NULL,
  kind ledger_entry_kind NOT NULL,
  amount_cents integer NOT NULL CHECK (amount_cents <> 0),
  created_at timestamptz NOT NULL,
  -- The employer's date at created_at, so that a new time zone moves no entry to another day.
  entry_date date NOT NULL,
  -- Copies, because an entry outlives a cancelled run.
  run_external_id text,
  run_kind payroll_kind,
  run_month year_month,
  adjustment_id bigint REFERENCES ledger_adjustments,
  -- The write-off that this entry makes or undoes.
  write_off_id bigint REFERENCES ledger_adjustments,
  bank_reference text,
  reason text,
  operator text,
  CONSTRAINT fields_match_kind CHECK (
    CASE kind
      WHEN 'payout' THEN amount_cents > 0
      WHEN 'reversal' THEN amount_cents < 0
      WHEN 'deduction' THEN run_external_id IS NOT NULL
      WHEN 'writeOff' THEN write_off_id IS NOT NULL
      ELSE adjustment_id IS NOT NULL
    END
  )
);

INSERT INTO ledger_entries (
  withdrawal_id, employer_id, kind, amount_cents, created_at, entry_date,
  run_external_id, run_kind, run_month, bank_reference
)
SELECT entry.withdrawal_id, employer.id, entry.kind, entry.amount_cents, entry.created_at,
       timezone(employer.time_zone, entry.created_at)::date,
       entry.run_external_id, entry.run_kind, entry.run_month, entry.bank_reference
FROM (
  SELECT id AS withdrawal_id, 'payout'::ledger_entry_kind AS kind, amount_cents::integer,
         settled_at AS created_at, NULL::integer AS run_id, NULL AS run_external_id,
         NULL::payroll_kind AS run_kind, NULL AS run_month, payout_reference AS bank_reference
  FROM withdrawals
  WHERE status IN ('paid', 'repaid')
  UNION ALL
  SELECT withdrawal_id, 'deduction', -deducted_cents, closed_at, run.id, external_id, kind, month, NULL
  FROM payroll_deductions
  JOIN payroll_runs run ON run.id = run_id
  WHERE deducted_cents > 0
) entry
JOIN withdrawals withdrawal ON withdrawal.id = entry.withdrawal_id
JOIN employments employment ON employment.id = withdrawal.employment_id
JOIN employers employer ON employer.id = employment.employer_id
ORDER BY entry.created_at, entry.run_id NULLS FIRST, withdrawal.sequence_number;

CREATE INDEX ledger_entries_by_withdrawal ON ledger_entries (withdrawal_id, id);
CREATE INDEX ledger_entries_by_date ON ledger_entries (employer_id, entry_date, id)
  INCLUDE (amount_cents);
CREATE INDEX ledger_entries_by_adjustment ON ledger_entries (adjustment_id)
  WHERE adjustment_id IS NOT NULL;
CREATE INDEX ledger_entries_by_write_off ON ledger_entries (write_off_id)
  WHERE write_off_id IS NOT NULL;

CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'ledger_entries is append-only; % is refused', TG_OP;
END
$$;
CREATE TRIGGER ledger_is_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();

DROP VIEW outstanding_withdrawals;
DROP INDEX withdrawals_queued, bill_is_paid_once, boleto_is_paid_once;
ALTER TABLE withdrawals
  DROP COLUMN last_balance_month,
  DROP CONSTRAINT fields_match_type,
  DROP CONSTRAINT queued_until_settled,
  DROP CONSTRAINT only_paid_amounts_are_deducted,
  DROP CONSTRAINT repaid_when_fully_deducted,
  DROP CONSTRAINT withdrawals_employment_id_fkey,
  ADD COLUMN employer_id integer,
  -- The sum of its ledger entries: outstanding above 0, a credit below.
  ADD COLUMN ledger_total_cents bigint NOT NULL DEFAULT 0,
  -- The opposite of the sum of its writeOff entries.
  ADD COLUMN written_off_cents cents NOT NULL DEFAULT 0,
  ADD COLUMN failure_code failure_code,
  -- When a reversal or a correction last changed its outcome.
  ADD COLUMN revised_at timestamptz,
  -- When an entry last put it in credit, or further in credit.
  ADD COLUMN credited_at timestamptz,
  -- It failed and then turned out to be paid. Its bill may have been paid again in between, so the
  -- paid-once indexes leave it out.
  ADD COLUMN was_corrected boolean NOT NULL DEFAULT false,
  -- [{month, amountCents}], earliest first: what each paycheck is scheduled to deduct.
  ADD COLUMN paycheck_parts jsonb,
  ADD COLUMN authorization_version text,
  -- The balance, with its breakdown, that approved the withdrawal.
  ADD COLUMN approved_balance json;

UPDATE withdrawals withdrawal
SET employer_id = employment.employer_id,
    ledger_total_cents = CASE withdrawal.status WHEN 'paid' THEN amount_cents - deducted_cents ELSE 0 END,
    failure_code = CASE withdrawal.status WHEN 'failed' THEN 'PROVIDER_REJECTED'::failure_code END,
    paycheck_parts = CASE type
      WHEN 'thirteenth' THEN '[]'
      ELSE jsonb_build_array(jsonb_build_object('month', payroll_month, 'amountCents', amount_cents))
    END
FROM employments employment
WHERE employment.id = withdrawal.employment_id;

ALTER TABLE employments ADD UNIQUE (id, employer_id);
ALTER TABLE withdrawals
  DROP COLUMN deducted_cents,
  DROP COLUMN payroll_month,
  ALTER COLUMN employer_id SET NOT NULL,
  ALTER COLUMN paycheck_parts SET NOT NULL,
  -- The last month whose limits count the withdrawal.
  ADD COLUMN last_limit_month text COLLATE "C" GENERATED ALWAYS AS (
    CASE type WHEN 'thirteenth' THEN left(request_month, 4) || '-12' ELSE paycheck_parts -> -1 ->> 'month' END
  ) STORED,
  ADD FOREIGN KEY (employment_id, employer_id) REFERENCES employments (id, employer_id),
  ADD CONSTRAINT fields_match_type CHECK (
    CASE type
      WHEN 'billPayment' THEN
        fee_cents = 0 AND (bill_id IS NOT NULL OR status = 'failed' OR was_corrected)
      ELSE amount_cents >= 2000 AND bill_id IS NULL
    END
    AND (paycheck_parts = '[]') = (type = 'thirteenth')
  ),
  ADD CONSTRAINT queued_only_until_settled CHECK (
    (settled_at IS NULL) = (status IN ('requested', 'processing'))
    AND (settled_at IS NULL OR next_attempt_at IS NULL)
  ),
  ADD CONSTRAINT fields_match_status CHECK (
    CASE status
      WHEN 'paid' THEN auth_code IS NOT NULL
      WHEN 'repaid' THEN
        auth_code IS NOT NULL AND type <> 'billPayment' AND ledger_total_cents <= 0 AND written_off_cents = 0
      WHEN 'failed' THEN true
      ELSE auth_code IS NULL AND ledger_total_cents = 0
    END
    AND (status = 'failed') = (failure_code IS NOT NULL)
  );

CREATE INDEX withdrawals_by_limit_month ON withdrawals (employment_id, last_limit_month);
CREATE INDEX withdrawals_with_total ON withdrawals (employer_id, employment_id)
  WHERE ledger_total_cents <> 0;
CREATE INDEX withdrawals_unsettled ON withdrawals (employer_id, employment_id)
  WHERE settled_at IS NULL;
CREATE INDEX withdrawals_revised ON withdrawals (employment_id, revised_at)
  WHERE revised_at IS NOT NULL;
CREATE INDEX advances_queued ON withdrawals (next_attempt_at)
  WHERE next_attempt_at IS NOT NULL AND type <> 'billPayment';
CREATE INDEX boletos_queued ON withdrawals (next_attempt_at)
  WHERE next_attempt_at IS NOT NULL AND type = 'billPayment';
CREATE UNIQUE INDEX bill_is_paid_once ON withdrawals (bill_id)
  WHERE bill_id IS NOT NULL AND status <> 'failed' AND NOT was_corrected;
CREATE UNIQUE INDEX boleto_is_paid_once ON withdrawals (single_use_boleto_key)
  WHERE single_use_boleto_key IS NOT NULL AND status <> 'failed' AND NOT was_corrected;

DROP INDEX payroll_deductions_by_run;
-- A copy of the withdrawal's, so that one employee's part of a run is an index lookup.
ALTER TABLE payroll_deductions ADD COLUMN employment_id uuid;
UPDATE payroll_deductions SET employment_id = withdrawals.employment_id
FROM withdrawals WHERE withdrawals.id = withdrawal_id;
ALTER TABLE payroll_deductions ALTER COLUMN employment_id SET NOT NULL;
CREATE INDEX payroll_deductions_by_run ON payroll_deductions (run_id, employment_id);
CREATE INDEX payroll_runs_by_employer ON payroll_runs (employer_id, id);
