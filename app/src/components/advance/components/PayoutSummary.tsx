import {
  formatFeePercentage,
  getNetPayout,
  type AdvanceRequest,
  type MaskedDestination,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { AmountHeadline, Card, MoneyRow } from '../../ui';
import { useWithdrawalTexts } from '../../withdrawal';

interface PayoutSummaryProps {
  request: AdvanceRequest;
  destinations: MaskedDestination[];
}

export function PayoutSummary({ request, destinations }: PayoutSummaryProps) {
  const { t } = useTranslation('advance');
  const { formatDestination } = useWithdrawalTexts();
  const { amountCents, expectedFeeCents: feeCents } = request;
  const netCents = getNetPayout(amountCents, feeCents);
  const destination = destinations.find(
    ({ kind }) => kind === request.destination
  );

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
