import type { ServerContext } from '../context';
import { ApiError } from '../errors/apiError';
import { computeSha256 } from '../hashing';

export interface LinkedEmployment {
  id: string;
  employerId: number;
  /** In the employer's time zone. */
  today: string;
}

/** The account behind an access token. */
export interface Session {
  id: string;
  signInMethod: 'sms' | 'password' | 'smsDuringBlock';
  accountId: string;
  cpf: string;
  phone: string;
  /** Null unless payroll still holds the account's CPF and phone for the linked employment. */
  employment: LinkedEmployment | null;
}

export async function authenticateAccessToken(
  { pool, clock }: ServerContext,
  accessToken: string
): Promise<Session> {
  const { rows } = await pool.query<Session>({
    name: 'select-session',
    text: `
      SELECT session.id, session.sign_in_method AS "signInMethod",
             account.id AS "accountId", account.cpf, account.phone,
             (SELECT json_build_object('id', employment_id, 'employerId', employer_id,
                                       'today', timezone(employer.time_zone, $1::timestamptz)::date)
              FROM account_employments
              JOIN employers employer ON employer.id = employer_id
              WHERE account_id = account.id AND is_linked) AS employment
      FROM sessions session
      JOIN accounts account ON account.id = session.account_id
      WHERE session.access_expires_at > $1 AND session.access_token_hash = $2`,
    values: [clock.getTime(), computeSha256(accessToken)],
  });
  if (!rows[0])
    throw new ApiError(
      'UNAUTHENTICATED',
      'The access token is unknown or expired'
    );
  return rows[0];
}

export function requireLinkedEmployment(session: Session): LinkedEmployment {
  if (!session.employment) throw createNotLinkedError();
  return session.employment;
}

export function createNotLinkedError(): ApiError {
  return new ApiError(
    'EMPLOYMENT_NOT_LINKED',
    'The account has no linked employment'
  );
}

/** Guards the actions that a stolen password must not allow. */
export function requireSmsSignIn(session: Session): void {
  if (session.signInMethod === 'sms') return;
  throw new ApiError(
    'SMS_VERIFICATION_REQUIRED',
    'This route requires a token from an SMS sign-in'
  );
}
