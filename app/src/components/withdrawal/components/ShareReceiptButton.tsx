import { formatMoney, type Withdrawal } from '@folego/core';
import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useServices';
import { Button, InlineError } from '../../ui';
import { useReceiptRows } from '../hooks/useReceiptRows';
import { getHeadlineAmount, getPaymentStatus } from '../utils/withdrawalStatus';

interface ShareReceiptButtonProps {
  withdrawal: Withdrawal;
}

export function ShareReceiptButton({ withdrawal }: ShareReceiptButtonProps) {
  const { t } = useTranslation('withdrawal');
  const { share } = useServices();
  const sharing = useMutation({
    mutationFn: (text: string) => share.shareText(text),
  });

  // Payroll deductions are left out: the recipient needs proof of the payment only.
  const rows = [
    {
      label: t('rows.status'),
      value: t(`statuses.${getPaymentStatus(withdrawal)}`),
    },
    { label: t('rows.net'), value: formatMoney(getHeadlineAmount(withdrawal)) },
    { label: t('rows.employee'), value: withdrawal.employeeName },
    ...useReceiptRows(withdrawal),
  ];
  const lines = [
    t('sharing.title'),
    t(`types.${withdrawal.type}`),
    ...rows.map(({ label, value }) => `${label}: ${value}`),
  ];

  return (
    <>
      {sharing.isError && (
        <InlineError message={t('sharing.failed')} centered />
      )}
      <Button
        label={t('sharing.button')}
        variant="secondary"
        icon={Share2}
        onPress={() => sharing.mutate(lines.join('\n'))}
      />
    </>
  );
}
