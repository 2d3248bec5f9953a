import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import { isEditOfDeletedBill, type BillDraft } from '../utils/draftStorage';

/** Returns a function that gives the reason why a draft was refused, or null if it is pending. */
export function useRefusalText(): (draft: BillDraft) => string | null {
  const { t } = useTranslation('bills');
  const translateError = useErrorTranslator();
  return (draft) => {
    if (draft.refusalCode === null) return null;
    const reason = isEditOfDeletedBill(draft)
      ? t('drafts.billDeleted')
      : translateError(draft.refusalCode);
    return t('drafts.refused', { reason });
  };
}
