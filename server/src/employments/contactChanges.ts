import type { EmployerTransaction } from '../employers/employerTransaction';
import type { SmsMessage } from '../gateways/smsGateway';
import { enqueueSms } from '../sms/smsOutbox';

const HOLD_DURATION_MS = 24 * 60 * 60 * 1000;
// Either number can be a stranger's, so the texts name no person, employer or number.
const PHONE_CHANGE_TEXT =
  'Fôlego: sua empresa mudou o celular do seu cadastro. Se você não pediu, fale agora com o RH ou com o suporte.';
const DESTINATION_CHANGE_TEXT =
  'Fôlego: sua empresa mudou a chave Pix ou a conta em que você recebe. Se você não pediu, fale agora com o RH ou com o suporte.';

export interface ContactChange {
  employmentId: string;
  previousPhone: string | null;
  phone: string | null;
  hasDestinationChanged: boolean;
}

interface LinkState {
  isPreviousPhoneLinked: boolean;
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
    (change) => change.isPreviousPhoneLinked || change.phoneBeforeHold !== null
  );
  const holds = linkedChanges
    .filter(hasPhoneChanged)
    .map((change) => planHold(change, transaction.now));

  await transaction.client.query(
    `UPDATE employments
     SET hold_until = hold."holdUntil", phone_before_hold = hold."phoneBeforeHold"
     FROM json_to_recordset($1)
       AS hold ("employmentId" uuid, "holdUntil" timestamptz, "phoneBeforeHold" text)
     WHERE id = hold."employmentId"`,
    [JSON.stringify(holds)]
  );
  await enqueueSms(transaction.client, linkedChanges.flatMap(listNotices));
}

/** An employee with two jobs links one at a time, so a link to either counts for both. */
async function addLinkStates(
  { client, now }: EmployerTransaction,
  changes: ContactChange[]
): Promise<(ContactChange & LinkState)[]> {
  const { rows } = await client.query<ContactChange & LinkState>(
    `SELECT change.*, employment.phone_before_hold AS "phoneBeforeHold",
            (employment.hold_until > $2) IS TRUE AS "isOnHold",
            EXISTS (
              SELECT FROM accounts
              WHERE phone = change."previousPhone" AND linked_employment_id IS NOT NULL
                AND (linked_employment_id = employment.id OR cpf = employment.cpf)
            ) AS "isPreviousPhoneLinked"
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
    change.isPreviousPhoneLinked && !change.isOnHold
      ? change.previousPhone
      : change.phoneBeforeHold;
  const holdUntil =
    change.phone === phoneBeforeHold
      ? null
      : new Date(now.getTime() + HOLD_DURATION_MS);
  return { employmentId: change.employmentId, phoneBeforeHold, holdUntil };
}

function listNotices(change: ContactChange & LinkState): SmsMessage[] {
  const { previousPhone, phone } = change;
  const notices: SmsMessage[] = [];
  if (previousPhone && change.isPreviousPhoneLinked && hasPhoneChanged(change))
    notices.push({ phone: previousPhone, text: PHONE_CHANGE_TEXT });
  if (phone && change.hasDestinationChanged)
    notices.push({ phone, text: DESTINATION_CHANGE_TEXT });
  return notices;
}
