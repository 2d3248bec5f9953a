import { useTranslation } from 'react-i18next';
import { ConfirmationModal } from '../../ui';
import { useBillMutation } from '../hooks/useBillMutation';
import { deleteBill, discardDraft } from '../utils/billOperations';

export interface DeletionTarget {
  id: string;
  payee: string;
  isDraft: boolean;
}

interface DeleteBillModalProps {
  target: DeletionTarget;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteBillModal({
  target: { id, payee, isDraft },
  onDeleted,
  onCancel,
}: DeleteBillModalProps) {
  const { t } = useTranslation('bills');
  const mutation = useBillMutation(
    isDraft ? discardDraft : deleteBill,
    onDeleted
  );
  const textKey = isDraft ? 'draftDeletion' : 'billDeletion';

  return (
    <ConfirmationModal
      visible
      destructive
      title={t(`${textKey}.title`, { payee })}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.confirm`)}
      busy={mutation.isPending}
      error={mutation.errorMessage}
      onConfirm={() => mutation.mutate(id)}
      onCancel={onCancel}
    />
  );
}
