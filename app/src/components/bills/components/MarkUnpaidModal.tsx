import type { Bill } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { ConfirmationModal } from '../../ui';
import { useBillMutation } from '../hooks/useBillMutation';
import { markBillUnpaid } from '../utils/billOperations';

interface MarkUnpaidModalProps {
  bill: Bill;
  onClose: () => void;
}

export function MarkUnpaidModal({ bill, onClose }: MarkUnpaidModalProps) {
  const { t } = useTranslation('bills');
  const mutation = useBillMutation(markBillUnpaid, onClose);

  return (
    <ConfirmationModal
      visible
      title={t('markUnpaid.title', { payee: bill.payee })}
      message={t('markUnpaid.message')}
      confirmLabel={t('markUnpaid.confirm')}
      busy={mutation.isPending}
      error={mutation.errorMessage}
      onConfirm={() => mutation.mutate(bill.id)}
      onCancel={onClose}
    />
  );
}
