import { formatMoney, type PersonalLimit } from '@folego/core';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { Banner } from '../../ui';

interface PendingIncreaseBannerProps {
  increase: NonNullable<PersonalLimit['pendingIncrease']>;
  /** Omitted while the increase cannot be cancelled. */
  onCancel?: () => void;
}

export function PendingIncreaseBanner({
  increase: { monthlyLimitCents, effectiveAt },
  onCancel,
}: PendingIncreaseBannerProps) {
  const { t } = useTranslation('limit');
  const { formatDateTime } = useDateFormatter();
  const time = formatDateTime(effectiveAt);

  return (
    <Banner
      icon={Clock}
      title={t('pending.title')}
      message={
        monthlyLimitCents === null
          ? t('pending.removal', { time })
          : t('pending.increase', {
              time,
              amount: formatMoney(monthlyLimitCents),
            })
      }
      action={onCancel && { label: t('pending.cancel'), onPress: onCancel }}
    />
  );
}
