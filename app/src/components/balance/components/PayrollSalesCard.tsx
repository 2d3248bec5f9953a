import {
  getLastCommissionMonth,
  getPayrollMonth,
  type Commission,
  type Home,
} from '@folego/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, TextLink } from '../../ui';
import { usePayrollTexts } from '../hooks/usePayrollTexts';
import { capitalizeText } from '../utils/capitalizeText';
import { CommissionItem } from './CommissionItem';

const PAGE_SIZE = 20;

interface PayrollSalesCardProps {
  home: Home;
  month: string;
  /** The sales that the payroll of `month` pays. */
  commissions: Commission[];
}

export function PayrollSalesCard({
  home,
  month,
  commissions,
}: PayrollSalesCardProps) {
  const { t } = useTranslation('balance');
  const { formatPayrollName, formatDueDate } = usePayrollTexts(home);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const payroll = { kind: 'monthly', month } as const;
  const exclusionReason = getExclusionReason(home, month);

  return (
    <Card title={formatPayrollName(payroll)}>
      <AppText variant="detail">
        {exclusionReason
          ? t(`sales.exclusionReasons.${exclusionReason}`)
          : capitalizeText(formatDueDate(payroll))}
      </AppText>
      {commissions.slice(0, visibleCount).map((commission) => (
        <CommissionItem key={commission.id} commission={commission} />
      ))}
      {commissions.length > visibleCount && (
        <TextLink
          label={t('sales.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          centered
        />
      )}
    </Card>
  );
}

/** Returns why no sale of the payroll of `month` counts toward the balance, or null if they can. */
function getExclusionReason(home: Home, month: string) {
  if (month < home.payroll.oldestUnclosedMonth) return 'closed';
  if (month < getPayrollMonth(home)) return 'closing';
  return month > getLastCommissionMonth(home.today) ? 'tooFarAhead' : null;
}
