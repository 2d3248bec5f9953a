import { retryDeferredMerges } from '../accounts/merge';
import type { EmployerTransaction } from '../employers/employerTransaction';
import type { SmsMessage } from '../gateways/smsGateway';
import { enqueueSms } from '../sms/smsOutbox';

const HOLD_DURATION_MS = 24 * 60 * 60 * 1000;
const PHONE_SUBJECT = 'o celular do seu cadastro';
const DESTINATION_SUBJECT = 'a chave Pix ou a conta em que você recebe';

export interface ContactChange {
  employmentId: string;
  previousPhone: string | null;
  phone: string | null;
  hasDestinationChanged: boolean;
}

interface LinkState {
  /** The linked account of `previousPhone`, if there is one. */
  previousAccountId: string | null;
  isOnHold: boolean;
  /** Null until payroll first replaces a linked phone. */
  phoneBeforeHold: string | null;
}

/** Starts or ends the holds, and queues the SMS notices, for employments that a batch has updated. */
export async function applyContactChanges(
  transaction: EmployerTransaction,
  changes: ContactChange[]
): Promise<void> {
  const linkedChanges = (await addLinkStates(transaction, changes)).filter(
    (change) => change.previousAccountId || change.phoneBeforeHold
  );
  await applyPhoneChanges(transaction, linkedChanges.filter(hasPhoneChanged));
  await enqueueSms(transaction.client, linkedChanges.flatMap(listNotices));
}

async function applyPhoneChanges(
  { client, now }: EmployerTransaction,
  phoneChanges: (ContactChange & LinkState)[]
): Promise<void> {
  const holds = phoneChanges.map((change) => planHold(change, now));

  await client.query(
    `UPDATE employments
     SET hold_until = hold."holdUntil", phone_before_hold = hold."phoneBeforeHold"
     FROM json_to_recordset($1)
       AS hold ("employmentId" uuid, "holdUntil" timestamptz, "phoneBeforeHold" text)
     WHERE id = hold."employmentId"`,
    [JSON.stringify(holds)]
  );
  await client.query(
    `UPDATE accounts SET lost_employment_id = change."employmentId"
     FROM json_to_recordset($1) AS change ("employmentId" uuid, "previousAccountId" uuid)
     WHERE id = change."previousAccountId"`,
    [JSON.stringify(phoneChanges)]
  );
  await retryDeferredMerges(
    client,
    phoneChanges.map(({ employmentId }) => employmentId)
  );
}

/** An employee with two jobs links one at a time, so a link to either counts for both. */
async function addLinkStates(
  { client, now }: EmployerTransaction,
  changes: ContactChange[]
): Promise<(ContactChange & LinkState)[]> {
  const { rows } = await client.query<ContactChange & LinkState>(
    `SELECT change.*, employment.phone_before_hold AS "phoneBeforeHold",
            (employment.hold_until > $2) IS TRUE AS "isOnHold",
            (SELECT id FROM accounts
             WHERE phone = change."previousPhone" AND linked_employment_id IS NOT NULL
               AND (linked_employment_id = employment.id OR cpf = employment.cpf)
             LIMIT 1) AS "previousAccountId"
     FROM json_to_recordset($1) AS change (
       "employmentId" uuid, "previousPhone" text, phone text, "hasDestinationChanged" boolean
     )
     JOIN employments employment ON employment.id = change."employmentId"`,
    [JSON.stringify(changes), now]
  );
  return rows;
}

function hasPhoneChanged({ phone, previousPhone }: ContactChange): boolean {
  return phone !== previousPhone;
}

function planHold(change: ContactChange & LinkState, now: Date) {
  // A number that was linked during a hold must not become the one that ends it.
  const phoneBeforeHold =
    change.previousAccountId && !change.isOnHold
      ? change.previousPhone
      : change.phoneBeforeHold;
  const holdUntil =
    change.phone === phoneBeforeHold
      ? null
      : new Date(now.getTime() + HOLD_DURATION_MS);
  return { employmentId: change.employmentId, phoneBeforeHold, holdUntil };
}

/** The owner of a number that was replaced must also learn of a new destination. */
function listNotices(change: ContactChange & LinkState): SmsMessage[] {
  const { previousPhone, phone, phoneBeforeHold, hasDestinationChanged } =
    change;
  const subjectByPhone = new Map<string, string>();
  if (hasDestinationChanged && phone)
    subjectByPhone.set(phone, DESTINATION_SUBJECT);
  if (
    hasDestinationChanged &&
    phoneBeforeHold &&
    (change.isOnHold || !change.previousAccountId)
  )
    subjectByPhone.set(phoneBeforeHold, DESTINATION_SUBJECT);
  if (previousPhone && change.previousAccountId && hasPhoneChanged(change)) {
    subjectByPhone.set(
      previousPhone,
      hasDestinationChanged
        ? `${PHONE_SUBJECT} e ${DESTINATION_SUBJECT}`
        : PHONE_SUBJECT
    );
  }
  // Any of these numbers can be a stranger's, so the text names no person, employer or number.
  return [...subjectByPhone].map(([recipient, subject]) => ({
    phone: recipient,
    text: `Fôlego: sua empresa mudou ${subject}. Se você não pediu, fale agora com o RH ou com o suporte.`,
  }));
}
