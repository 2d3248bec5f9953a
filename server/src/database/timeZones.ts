import { DatabaseError } from 'pg';
import { createFieldError } from '../errors/fieldErrors';
import type { Queryable } from './pool';

const INVALID_PARAMETER_VALUE = '22023';

/** PostgreSQL converts between instants and local dates, so it decides which names are valid. */
export async function assertKnownTimeZone(
  database: Queryable,
  timeZone: string
): Promise<void> {
  try {
    await database.query('SELECT timezone($1, now())', [timeZone]);
  } catch (error) {
    if (
      !(error instanceof DatabaseError) ||
      error.code !== INVALID_PARAMETER_VALUE
    )
      throw error;
    throw createFieldError([
      {
        field: 'timeZone',
        reason: `"${timeZone}" is not a known IANA time zone`,
      },
    ]);
  }
}
