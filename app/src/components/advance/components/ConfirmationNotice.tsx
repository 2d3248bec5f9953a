import {
  computeBalanceAmount,
  formatMoney,
  getMinimumAdvance,
  type AdvanceRequest,
  type Home,
  type RefusalCode,
} from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import { Banner } from '../../ui';
import {
  useWithdrawalTexts,
  type useWithdrawalSubmission,
} from '../../withdrawal';

interface ConfirmationNoticeProps {
  home: Home;
  request: AdvanceRequest;
  /** `request` as it was when the confirmation opened. */
  initialRequest: AdvanceRequest;
  refusalCode: RefusalCode | null;
  submission: ReturnType<typeof useWithdrawalSubmission>;
}

/** Says why `request` cannot be confirmed, why its submission failed, or which terms have changed. */
export function ConfirmationNotice({
  home,
  request,
  initialRequest,
  refusalCode,
  submission: { errorMessage, serverRefusalCode },
}: ConfirmationNoticeProps) {
  const { t } = useTranslation('advance');
  const navigation = useNavigation();
  const translateError = useErrorTranslator();
  const { formatDestination } = useWithdrawalTexts();
  const fee = formatMoney(request.expectedFeeCents);

  function describeRefusal(): string {
    if (refusalCode === 'AMOUNT_TOO_LOW') {
      const minimum = formatMoney(getMinimumAdvance(home));
      return t('confirm.minimumChanged', { fee, minimum });
    }
    if (refusalCode === 'INSUFFICIENT_BALANCE') {
      const { availableCents } = computeBalanceAmount(home, request.type);
      return t('confirm.balanceChanged', {
        available: formatMoney(availableCents),
      });
    }
    return translateError(refusalCode);
  }

  function listChanges(): string[] {
    const { expectedFeeCents, expectedDestination } = request;
    const changes: string[] = [];
    if (
      expectedDestination &&
      JSON.stringify(expectedDestination) !==
        JSON.stringify(initialRequest.expectedDestination)
    ) {
      changes.push(
        t(`confirm.destinationChanged.${expectedDestination.kind}`, {
          destination: formatDestination(expectedDestination),
        })
      );
    }
    if (expectedFeeCents !== initialRequest.expectedFeeCents) {
      const previousFee = formatMoney(initialRequest.expectedFeeCents);
      changes.push(t('confirm.feeChanged', { previousFee, fee }));
    }
    return changes;
  }

  if (refusalCode) {
    return (
      <Banner
        tone="error"
        message={describeRefusal()}
        action={{ label: t('confirm.edit'), onPress: navigation.goBack }}
      />
    );
  }

  const changes = listChanges();
  const isErrorAboutChanges =
    changes.length > 0 &&
    (serverRefusalCode === 'FEE_CHANGED' ||
      serverRefusalCode === 'DESTINATION_CHANGED');
  return (
    <>
      {changes.length > 0 && (
        <Banner tone="warning" message={changes.join(' ')} announced />
      )}
      {errorMessage && !isErrorAboutChanges ? (
        <Banner tone="error" message={errorMessage} />
      ) : null}
    </>
  );
}
