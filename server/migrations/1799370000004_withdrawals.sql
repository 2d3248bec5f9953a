-- Up Migration

CREATE TYPE withdrawal_type AS ENUM ('salary', 'thirteenth', 'commission', 'billPayment');
CREATE TYPE withdrawal_status AS ENUM ('requested', 'processing', 'paid', 'failed', 'repaid');

-- Advances and bill payments. A row with next_attempt_at is also an entry of the payment queue.
CREATE TABLE withdrawals (
  -- The idempotency key, both of the request and of the call to the payment gateway.
  id uuid PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  employment_id uuid NOT NULL REFERENCES employments,
  request_hash bytea NOT NULL,
  type withdrawal_type NOT NULL,
  status withdrawal_status NOT NULL,
  amount_cents cents NOT NULL,
  fee_cents cents NOT NULL,
  -- The sum of this withdrawal's payroll_deductions.
  deducted_cents cents NOT NULL DEFAULT 0,
  request_month year_month NOT NULL,
  payroll_month year_month,
  destination jsonb NOT NULL,
  bill_id uuid REFERENCES bills ON DELETE SET NULL,
  -- The payer's CPF and the boleto line, when the line encodes an amount.
  single_use_boleto_key text COLLATE "C",
  payout_reference text,
  auth_code text,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz DEFAULT now(),
  created_at timestamptz NOT NULL,
  processing_at timestamptz,
  settled_at timestamptz,

  CONSTRAINT payout_is_positive CHECK (amount_cents > fee_cents),
  CONSTRAINT fields_match_type CHECK (
    CASE type
      WHEN 'billPayment' THEN fee_cents = 0 AND (bill_id IS NOT NULL OR status = 'failed')
      ELSE amount_cents >= 2000 AND bill_id IS NULL
    END
    AND (payroll_month IS NULL) = (type = 'thirteenth')
  ),
  CONSTRAINT queued_until_settled CHECK (
    (settled_at IS NULL) = (status IN ('requested', 'processing'))
    AND (settled_at IS NULL) = (next_attempt_at IS NOT NULL)
  ),
  CONSTRAINT only_paid_amounts_are_deducted CHECK (
    CASE
      WHEN status IN ('paid', 'repaid') THEN auth_code IS NOT NULL AND deducted_cents <= amount_cents
      ELSE auth_code IS NULL AND deducted_cents = 0
    END
  ),
  CONSTRAINT repaid_when_fully_deducted CHECK (
    (status = 'repaid') = (deducted_cents = amount_cents AND type <> 'billPayment')
  )
);

-- The last month in which a withdrawal affects a balance: its own month or year once payroll has
-- deducted it, and indefinitely until then. Its index keeps balance reads independent of history.
ALTER TABLE withdrawals ADD COLUMN last_balance_month text COLLATE "C" GENERATED ALWAYS AS (
  CASE
    WHEN status = 'failed' THEN NULL
    WHEN deducted_cents < amount_cents THEN '9999-12'
    WHEN type = 'thirteenth' THEN left(request_month, 4) || '-12'
    ELSE request_month
  END
) STORED;

CREATE INDEX withdrawals_by_balance_month ON withdrawals (employment_id, last_balance_month);
CREATE INDEX withdrawals_by_sequence ON withdrawals (employment_id, sequence_number);
CREATE INDEX withdrawals_queued ON withdrawals (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX withdrawals_by_bill ON withdrawals (bill_id) WHERE bill_id IS NOT NULL;
CREATE UNIQUE INDEX bill_is_paid_once ON withdrawals (bill_id)
  WHERE bill_id IS NOT NULL AND status <> 'failed';
CREATE UNIQUE INDEX boleto_is_paid_once ON withdrawals (single_use_boleto_key)
  WHERE single_use_boleto_key IS NOT NULL AND status <> 'failed';

CREATE VIEW outstanding_withdrawals AS
SELECT id, sequence_number, employment_id, type, status, request_month, payroll_month, created_at,
       amount_cents - deducted_cents AS outstanding_cents
FROM withdrawals
WHERE last_balance_month = '9999-12';

-- SMS messages about slow payments, written in the transaction that settles the payment.
CREATE TABLE sms_outbox (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  phone e164_phone NOT NULL,
  text text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT now()
);
