import type { Home } from '@folego/core';
import { useTranslation } from 'react-i18next';
import {
  DeductionList,
  PendingCreditBanner,
  SupportButton,
} from '../../balance';
import { AppText, Card, LargeAmount } from '../../ui';
import { DebtCard } from './DebtCard';

interface SettlementCardsProps {
  home: Home;
}

/** What a terminated employment owes and is owed. A debt and a credit are never netted. */
export function SettlementCards({ home }: SettlementCardsProps) {
  const { t } = useTranslation('home');
  const { outstandingCents, creditCents } = home.debt;
  const { upcomingDeductions } = home.withdrawals;

  function renderDebt() {
    if (outstandingCents > 0) return <DebtCard home={home} />;
    // A withdrawal is still processing, or an open run froze one that is no longer outstanding.
    if (upcomingDeductions.length > 0) {
      return (
        <Card title={t('settlement.expectedDeduction')}>
          <DeductionList home={home} deductions={upcomingDeductions} />
        </Card>
      );
    }
    if (creditCents > 0) return null;
    return (
      <Card title={t('settlement.nothingOwed.title')}>
        <AppText variant="detail">
          {t('settlement.nothingOwed.message')}
        </AppText>
      </Card>
    );
  }

  return (
    <>
      {renderDebt()}
      <PendingCreditBanner debt={home.debt} />
      {creditCents > 0 && (
        <Card prominent>
          <AppText variant="detail" role="heading">
            {t('settlement.credit.title')}
          </AppText>
          <LargeAmount cents={creditCents} />
          <AppText variant="detail">{t('settlement.credit.message')}</AppText>
          <SupportButton />
        </Card>
      )}
    </>
  );
}
