import type { WorkDays } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ProgressBar } from '../../ui';

interface WorkDaysCardProps {
  workDays: WorkDays;
}

export function WorkDaysCard({ workDays }: WorkDaysCardProps) {
  const { t } = useTranslation('balance');
  if (workDays.reportedOn === null) return null;

  return (
    <Card title={t('workDays.title', workDays)}>
      <ProgressBar value={workDays.daysWorked} max={workDays.daysInMonth} />
      <AppText variant="detail">
        {t('workDays.rule')}{' '}
        {t('workDays.absences', { count: workDays.absences })}
      </AppText>
    </Card>
  );
}
