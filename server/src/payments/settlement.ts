import { randomInt } from 'node:crypto';
import { formatDecimal } from '@folego/core';
import { applyPaymentOutcome } from '../bills/paymentOutcome';
import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import type { PaymentOutcome } from '../gateways/paymentGateway';
import { enqueueSms } from '../sms/smsOutbox';
import {
  recordSettlement,
  type QueuedPayment,
  type Settlement,
} from './repository';

/** The app stops polling after this long, and no push can wake it once it is closed. */
const SLOW_PAYMENT_MS = 120_000;
/** Crockford's base 32, which omits letters that resemble digits. */
const AUTH_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Records a final outcome, with its effect on the bill and any SMS, exactly once. */
export async function settlePayment(
  { pool, clock }: ServerContext,
  payment: QueuedPayment,
  outcome: Exclude<PaymentOutcome, { status: 'pending' }>
): Promise<void> {
  const settledAt = clock.getTime();
  const settlement: Settlement =
    outcome.status === 'paid'
      ? {
          status: 'paid',
          payoutReference: outcome.reference,
          authCode: generateAuthCode(),
          settledAt,
        }
      : { status: 'failed', payoutReference: null, authCode: null, settledAt };
  const wasSlow =
    settledAt.getTime() - payment.createdAt.getTime() > SLOW_PAYMENT_MS;

  await runInTransaction(pool, async (client) => {
    const isFirstSettlement = await recordSettlement(
      client,
      payment.id,
      settlement
    );
    if (!isFirstSettlement) return;
    if (payment.billId)
      await applyPaymentOutcome(client, payment.billId, settlement.status);
    if (wasSlow && payment.employeePhone) {
      const text = composeOutcomeSms(payment, settlement);
      await enqueueSms(client, { phone: payment.employeePhone, text });
    }
  });
}

/** Returns a code such as "7K2M-9QXD-4TBW". */
function generateAuthCode(): string {
  return 'XXXX-XXXX-XXXX'.replace(/X/g, () =>
    AUTH_CODE_ALPHABET.charAt(randomInt(AUTH_CODE_ALPHABET.length))
  );
}

function composeOutcomeSms(
  { billId, amountCents }: QueuedPayment,
  { status }: Settlement
): string {
  const amount = `R$ ${formatDecimal(amountCents)}`;
  if (status === 'paid') {
    return billId
      ? `Fôlego: seu boleto de ${amount} foi pago.`
      : `Fôlego: enviamos ${amount} da sua antecipação.`;
  }
  return billId
    ? `Fôlego: não conseguimos pagar seu boleto de ${amount}. A conta segue em aberto e nada será descontado.`
    : `Fôlego: não conseguimos enviar ${amount} da sua antecipação. Nada será descontado.`;
}
