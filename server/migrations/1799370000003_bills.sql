-- Up Migration

CREATE DOMAIN boleto_line AS text COLLATE "C" CHECK (VALUE ~ '^[0-9]{47,48}$');
CREATE TYPE bill_category AS ENUM ('housing', 'utilities', 'phone', 'education', 'other');
CREATE TYPE bill_recurrence AS ENUM ('none', 'monthly');
-- An open bill is reported as overdue after its due date.
CREATE TYPE bill_status AS ENUM ('open', 'paying', 'paid');

CREATE TABLE bills (
  id uuid PRIMARY KEY,
  -- Null for a bill with a payment whose account was deleted.
  account_id uuid REFERENCES accounts ON DELETE SET NULL,
  payee text NOT NULL,
  category bill_category NOT NULL,
  amount_cents cents NOT NULL CHECK (amount_cents > 0),
  due_date date NOT NULL,
  -- The day that a monthly bill returns to after a shorter month.
  due_day smallint NOT NULL CHECK (due_day BETWEEN 1 AND 31),
  boleto_line boleto_line,
  recurrence bill_recurrence NOT NULL,
  remind_days_before smallint NOT NULL CHECK (remind_days_before BETWEEN 0 AND 10),
  status bill_status NOT NULL DEFAULT 'open'
);
CREATE INDEX bills_by_account ON bills (account_id);
CREATE INDEX bills_unpaid ON bills (account_id, due_date, id) WHERE status <> 'paid';
