-- Up Migration

ALTER TABLE bills
  -- The monthly due date that a boleto's date replaced. The successor is due a month after it.
  ADD COLUMN scheduled_date date,
  -- The values that a payment or a mark replaced, which reopening the bill restores.
  ADD COLUMN replaced_fields jsonb,
  ADD COLUMN has_successor boolean NOT NULL DEFAULT false,
  ADD COLUMN is_marked_paid boolean NOT NULL DEFAULT false,
  ADD COLUMN paid_at timestamptz;

UPDATE bills SET paid_at = withdrawal.settled_at
FROM withdrawals withdrawal
WHERE withdrawal.bill_id = bills.id AND withdrawal.status = 'paid';

-- The time of a mark was not recorded, so its due date is used.
UPDATE bills SET is_marked_paid = true, paid_at = due_date
WHERE status = 'paid' AND paid_at IS NULL;

UPDATE bills SET has_successor = true WHERE status = 'paid' AND recurrence = 'monthly';

ALTER TABLE bills ADD CONSTRAINT paid_fields_match_status CHECK (
  CASE status
    WHEN 'paid' THEN paid_at IS NOT NULL
    ELSE paid_at IS NULL AND NOT is_marked_paid
  END
);
CREATE INDEX bills_paid ON bills (account_id, paid_at) WHERE paid_at IS NOT NULL;

-- From here on, single_use_boleto_key is the line if it encodes an amount, and the payer's CPF and
-- the line if it encodes only a date. Stored keys stay, because two CPFs may have paid one line, so
-- a new payment finds the earlier ones by this index.
CREATE INDEX withdrawals_by_boleto_line ON withdrawals ((destination ->> 'line'))
  WHERE type = 'billPayment';
