import {
  formatFeePercentage,
  getNetPayout,
  type AdvanceRequest,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { AmountHeadline, Card, MoneyRow } from '../../ui';
import { useWithdrawalTexts } from '../../withdrawal';

interface PayoutSummaryProps {
  request: AdvanceRequest;
}

export function PayoutSummary({ request }: PayoutSummaryProps) {
  const { t } = useTranslation('advance');
  const { formatDestination } = useWithdrawalTexts();
  const {
    amountCents,
    expectedFeeCents: feeCents,
    expectedDestination: destination,
  } = request;
  const netCents = getNetPayout(amountCents, feeCents);

  // The fee can rise to the amount or above it while the confirmation is open.
  if (netCents <= 0) {
    return (
      <>
        <AmountHeadline label={t('payout.requested')} cents={amountCents} />
        <Card>
          <MoneyRow label={t('terms.fee')} cents={feeCents} />
        </Card>
      </>
    );
  }
  return (
    <>
      <AmountHeadline
        label={t(`payout.headlines.${request.destination}`)}
        cents={netCents}
        caption={
          destination &&
          t(`payout.captions.${destination.kind}`, {
            destination: formatDestination(destination),
          })
        }
      />
      <Card>
        <MoneyRow label={t('payout.amount')} cents={amountCents} />
        <MoneyRow
          label={t('payout.fee', {
            percentage: formatFeePercentage(feeCents, amountCents),
          })}
          cents={-feeCents}
        />
        <MoneyRow label={t('payout.net')} cents={netCents} variant="total" />
      </Card>
    </>
  );
}
