import { useTranslation } from 'react-i18next';
import { ConfirmationModal } from '../../ui';
import { useBillMutation } from '../hooks/useBillMutation';
import { deleteBill } from '../utils/billOperations';
import { discardDraft } from '../utils/draftOperations';
import type { BillDraft } from '../utils/draftStorage';

export interface DeletionTarget {
  id: string;
  payee: string;
  /** If set, this draft is discarded instead. */
  draft?: BillDraft;
}

interface DeleteBillModalProps {
  target: DeletionTarget;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteBillModal({
  target: { id, payee, draft },
  onDeleted,
  onCancel,
}: DeleteBillModalProps) {
  const { t } = useTranslation('bills');
  const mutation = useBillMutation(
    (session) =>
      draft ? discardDraft(session, draft) : deleteBill(session, id),
    onDeleted
  );
  const textKey = draft ? 'draftDeletion' : 'billDeletion';

  return (
    <ConfirmationModal
      visible
      destructive
      title={t(`${textKey}.title`, { payee })}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.confirm`)}
      busy={mutation.isPending}
      error={mutation.errorMessage}
      onConfirm={() => mutation.mutate()}
      onCancel={onCancel}
    />
  );
}
