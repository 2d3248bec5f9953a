import {
  checkEligibility,
  parseBoletoLine,
  type Bill,
  type Home,
} from '@folego/core';
import { useState } from 'react';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useWithdrawalSubmission } from '../../withdrawal';
import { isPendingDraft } from '../utils/draftStorage';
import { useBillDrafts } from './useBillDrafts';

export type BillPaymentState = ReturnType<typeof useBillPayment>;

export function useBillPayment(bill: Bill, home: Home) {
  const isOnline = useIsOnline();
  const { submitWithdrawal, isSubmitting, errorMessage } =
    useWithdrawalSubmission();
  const [boletoDigits, setBoletoDigits] = useState('');
  const [needsSmsCode, setNeedsSmsCode] = useState(false);
  // Until the edit is sent, the server would pay the line and the amount that it replaces.
  const hasPendingEdit = useBillDrafts().some(
    (draft) => draft.id === bill.id && isPendingDraft(draft)
  );

  const boletoResult = parseBoletoLine(
    bill.boletoLine ?? boletoDigits,
    home.today
  );
  const boleto = boletoResult.valid ? boletoResult : null;
  // This one value is drawn and sent, so the confirmed amount is always the one on screen.
  const amountCents = boleto?.amountCents ?? bill.amountCents;
  const employmentId = home.employment.id;
  // During a submission, a refetched balance can already include this payment.
  const refusalCode = isSubmitting
    ? null
    : checkEligibility(home, {
        type: 'billPayment',
        employmentId,
        amountCents,
      });

  async function confirmPayment() {
    setNeedsSmsCode(false);
    const serverRefusalCode = await submitWithdrawal({
      kind: 'billPayment',
      billId: bill.id,
      body: {
        employmentId,
        expectedAmountCents: amountCents,
        boletoLine: bill.boletoLine === null ? boleto?.line : undefined,
      },
    });
    if (serverRefusalCode === 'SMS_VERIFICATION_REQUIRED')
      setNeedsSmsCode(true);
  }

  return {
    boletoDigits,
    setBoletoDigits,
    hasUnsentLine:
      bill.boletoLine === null && boletoDigits !== '' && !isSubmitting,
    boleto,
    amountCents,
    availableCents:
      home.balances.find(({ type }) => type === 'salary')?.availableCents ?? 0,
    refusalCode,
    hasPendingEdit,
    canConfirm:
      isOnline && !hasPendingEdit && boleto !== null && refusalCode === null,
    confirmPayment,
    isSubmitting,
    errorMessage,
    needsSmsCode,
    cancelSmsVerification: () => setNeedsSmsCode(false),
  };
}
