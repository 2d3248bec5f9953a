import {
  checkEligibility,
  computeBalanceAmount,
  parseBoletoLine,
  type Bill,
  type Home,
} from '@folego/core';
import { useState } from 'react';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  AUTHORIZATION_VERSION,
  useWithdrawalSubmission,
} from '../../withdrawal';
import { useBillDrafts } from './useBillDrafts';

export type BillPaymentState = ReturnType<typeof useBillPayment>;

export function useBillPayment(bill: Bill, home: Home) {
  const isOnline = useIsOnline();
  const { submitWithdrawal, isSubmitting, isBlocked, errorMessage } =
    useWithdrawalSubmission();
  const [boletoDigits, setBoletoDigits] = useState('');
  const [needsSmsCode, setNeedsSmsCode] = useState(false);
  const [submittedLine, setSubmittedLine] = useState<string>();
  // Until the edit is saved, this screen has the line and the amount that it replaces.
  const hasPendingEdit = useBillDrafts().some(({ id }) => id === bill.id);

  const boletoResult = parseBoletoLine(
    bill.boletoLine ?? boletoDigits,
    home.today
  );
  const boleto = boletoResult.valid ? boletoResult : null;
  // This one value is shown and sent, so the confirmed amount is always the one on screen.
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
    setSubmittedLine(boleto?.line);
    const serverRefusalCode = await submitWithdrawal({
      kind: 'billPayment',
      billId: bill.id,
      body: {
        employmentId,
        expectedAmountCents: amountCents,
        boletoLine: boleto?.line,
        authorizationVersion: AUTHORIZATION_VERSION,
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
    availableCents: computeBalanceAmount(home, 'billPayment').availableCents,
    refusalCode,
    hasPendingEdit,
    canConfirm:
      isOnline &&
      !isBlocked &&
      !hasPendingEdit &&
      boleto !== null &&
      refusalCode === null,
    confirmPayment,
    isSubmitting,
    // A refusal applies only to the line that was submitted.
    errorMessage:
      isBlocked || boleto?.line === submittedLine ? errorMessage : null,
    needsSmsCode,
    cancelSmsVerification: () => setNeedsSmsCode(false),
  };
}
