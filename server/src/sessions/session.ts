import type { ProfileType } from '@folego/core';
import type { ServerContext } from '../context';
import { selectJsonRows } from '../database/jsonRows';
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
  signInMethod: 'sms' | 'password';
  accountId: string;
  cpf: string;
  phone: string;
  hasCpfPixKey: boolean;
  profileType: ProfileType;
  /** Maps an article id to the time it was first read. */
  articleReads: Record<string, string>;
  /** Null unless payroll still holds the account's CPF and phone for the linked employment. */
  employment: LinkedEmployment | null;
}

/** SQL columns that a route reads together with its session, which saves a round trip. */
interface ExtraColumns {
  statementName: string;
  /** Each can refer to the row `account`, and to the current time as $1. */
  columns: string[];
}

const SESSION_COLUMNS = `
  session.id, session.sign_in_method AS "signInMethod", account.id AS "accountId",
  account.cpf, account.phone, account.has_cpf_pix_key AS "hasCpfPixKey",
  account.profile_type AS "profileType", account.article_reads AS "articleReads",
  (SELECT json_build_object('id', employment.id, 'employerId', employer.id,
                            'today', timezone(employer.time_zone, $1::timestamptz)::date)
   FROM employments employment
   JOIN employers employer ON employer.id = employment.employer_id
   WHERE employment.id = account.linked_employment_id
     AND employment.cpf = account.cpf AND employment.phone = account.phone) AS employment`;

export async function authenticateAccessToken<Row extends Session>(
  { pool, clock }: ServerContext,
  accessToken: string,
  extra: ExtraColumns = { statementName: 'select-session', columns: [] }
): Promise<Row> {
  const rows = await selectJsonRows<Row>(pool, {
    name: extra.statementName,
    text: `
      SELECT ${[SESSION_COLUMNS, ...extra.columns].join(',')}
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
