import type { PaySchedule } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '../../ui';

interface PayDayRowProps {
  schedule: PaySchedule;
}

export function PayDayRow({ schedule }: PayDayRowProps) {
  const { t } = useTranslation('profile');
  return (
    <ValueRow
      label={t('employer.payDay')}
      value={t(`employer.payDayValues.${getPayDayKind(schedule)}`, {
        day: schedule.payDayOfMonth,
      })}
    />
  );
}

function getPayDayKind({ payDayOfMonth, payrollCutoffDay }: PaySchedule) {
  if (payDayOfMonth === null) return 'legalDeadline';
  if (payDayOfMonth === 31) return 'lastDay';
  return payDayOfMonth >= payrollCutoffDay ? 'sameMonth' : 'nextMonth';
}
