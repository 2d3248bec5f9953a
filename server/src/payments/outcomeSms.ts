import { formatDecimal, getNetPayout } from '@folego/core';
import type { Queryable } from '../database/pool';
import { enqueueSms } from '../sms/smsOutbox';
import type { LockedPayment } from './repository';

type Outcome = 'paid' | 'rejected' | 'returned' | 'corrected';

export async function announceOutcome(
  database: Queryable,
  payment: LockedPayment,
  outcome: Outcome
): Promise<void> {
  if (!payment.employeePhone) return;
  const amount = `R$ ${formatDecimal(getNetPayout(payment.amountCents, payment.feeCents))}`;
  const texts =
    payment.type === 'billPayment'
      ? composeBoletoTexts(amount)
      : composeAdvanceTexts(amount);
  await enqueueSms(database, [
    { phone: payment.employeePhone, text: `Fôlego: ${texts[outcome]}` },
  ]);
}

function composeAdvanceTexts(amount: string): Record<Outcome, string> {
  return {
    paid: `enviamos ${amount} da sua antecipação.`,
    rejected: `não conseguimos enviar ${amount} da sua antecipação. Nada será descontado.`,
    returned: `o banco devolveu os ${amount} da sua antecipação. Você não deve esse valor nem a tarifa.`,
    corrected: `correção: os ${amount} da sua antecipação foram enviados. Veja o desconto no Extrato do app.`,
  };
}

function composeBoletoTexts(amount: string): Record<Outcome, string> {
  return {
    paid: `seu boleto de ${amount} foi pago.`,
    rejected: `não conseguimos pagar seu boleto de ${amount}. A conta segue em aberto e nada será descontado.`,
    returned: `o banco devolveu o pagamento do seu boleto de ${amount}. Confira a conta no app e pague de novo se ela estiver em aberto.`,
    corrected: `correção: seu boleto de ${amount} foi pago. Não pague de novo. Veja o desconto no Extrato do app.`,
  };
}
