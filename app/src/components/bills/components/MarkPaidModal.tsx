import type { Bill } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { ConfirmationModal } from '../../ui';
import { useBillMutation } from '../hooks/useBillMutation';
import { markBillPaid } from '../utils/billOperations';

interface MarkPaidModalProps {
  bill: Bill;
  onMarked: () => void;
  onCancel: () => void;
}

export function MarkPaidModal({
  bill,
  onMarked,
  onCancel,
}: MarkPaidModalProps) {
  const { t } = useTranslation('bills');
  const mutation = useBillMutation(markBillPaid, onMarked);

  return (
    <ConfirmationModal
      visible
      title={t('markPaid.title', { payee: bill.payee })}
      message={t('markPaid.message')}
      confirmLabel={t('markPaid.confirm')}
      busy={mutation.isPending}
      error={mutation.errorMessage}
      onConfirm={() => mutation.mutate(bill)}
      onCancel={onCancel}
    />
  );
}
