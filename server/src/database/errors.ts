import { DatabaseError } from 'pg';

/** Connection, authorization, missing database, deadlock, resource, timeout and shutdown SQLSTATEs. */
const UNAVAILABLE_SQLSTATE = /^(08|25P03|28|3D|40P01|53|55|57)/;
const SOCKET_ERROR_CODE =
  /^E(CONN|HOST|NET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|NOENT)/;
/** pg gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered)/;

/** A request can outlive the account that authenticated it. */
export function isDeletedAccountReference(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    Boolean(error.constraint?.endsWith('_account_id_fkey'))
  );
}

export function isConnectionFailure(error: NodeJS.ErrnoException): boolean {
  return (
    SOCKET_ERROR_CODE.test(error.code ?? '') ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}

export function isDatabaseUnavailable(error: Error): boolean {
  return error instanceof DatabaseError
    ? UNAVAILABLE_SQLSTATE.test(error.code ?? '')
    : isConnectionFailure(error);
}
