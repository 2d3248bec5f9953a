-- Up Migration

-- An employer's lock is the advisory lock (1, employers.id). A provider write holds it exclusively,
-- and a withdrawal holds it in shared mode. An advisory lock queues its waiters in order; shared row
-- locks would starve the provider.
CREATE FUNCTION lock_employer(locked_employer_id integer) RETURNS void
LANGUAGE sql AS $$
  SELECT pg_advisory_xact_lock(1, locked_employer_id);
$$;

-- Returns false during a provider write. Otherwise waits for the employment's other withdrawals.
CREATE FUNCTION try_lock_employment(locked_employer_id integer, locked_employment_id uuid) RETURNS boolean
LANGUAGE plpgsql AS $$
BEGIN
  IF NOT pg_try_advisory_xact_lock_shared(1, locked_employer_id) THEN
    RETURN false;
  END IF;
  PERFORM id FROM employments WHERE id = locked_employment_id FOR NO KEY UPDATE;
  RETURN true;
END $$;
