import type { Home } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { DeductionList, SupportButton } from '../../balance';
import { AppText, Card, LargeAmount, MoneyRow } from '../../ui';

interface DebtCardProps {
  home: Home;
}

/** What a terminated employment owes, and how it is settled. */
export function DebtCard({ home }: DebtCardProps) {
  const { t } = useTranslation('home');
  const { debt, severance, withdrawals } = home;

  function renderSeverance() {
    if (!severance) return null;
    const { owedCents, deductedCents } = severance;
    const otherCents = debt.outstandingCents - (owedCents - deductedCents);
    return (
      <>
        <MoneyRow label={t('debt.owedAtSeverance')} cents={owedCents} />
        <MoneyRow label={t('debt.deducted')} cents={-deductedCents} />
        {otherCents !== 0 && (
          <MoneyRow label={t('debt.other')} cents={otherCents} />
        )}
      </>
    );
  }

  return (
    <Card prominent>
      <AppText variant="detail" role="heading">
        {t('debt.title')}
      </AppText>
      <LargeAmount cents={debt.outstandingCents} />
      {renderSeverance()}
      <DeductionList home={home} deductions={withdrawals.upcomingDeductions} />
      {debt.unscheduledCents > 0 ? (
        <>
          <AppText variant="detail">{t('debt.contactSupport')}</AppText>
          <SupportButton />
        </>
      ) : (
        <AppText variant="detail">{t('debt.scheduled')}</AppText>
      )}
    </Card>
  );
}
