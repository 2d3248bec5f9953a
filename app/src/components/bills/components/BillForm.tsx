import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  InlineError,
  OfflineBanner,
  Screen,
  UnsavedChangesGuard,
} from '../../ui';
import { useBillEditor, type EditorSource } from '../hooks/useBillEditor';
import { useRefusalText } from '../hooks/useRefusalText';
import { isEditOfDeletedBill } from '../utils/draftStorage';
import { BillFormFields } from './BillFormFields';
import { BillVerificationModal } from './BillVerificationModal';
import { DeleteBillModal, type DeletionTarget } from './DeleteBillModal';

interface BillFormProps {
  source: EditorSource;
  today: string;
}

export function BillForm({ source, today }: BillFormProps) {
  const { t } = useTranslation('bills');
  const getRefusalText = useRefusalText();
  const editor = useBillEditor(source, today);
  const { form, draft } = editor;
  // Held in state, so that a sync cannot change what an open confirmation deletes.
  const [deletionTarget, setDeletionTarget] = useState<DeletionTarget | null>(
    null
  );
  const payee = (draft ?? source).fields?.payee;
  const errorMessage = form.hasVisibleErrors
    ? t('fieldErrors.summary')
    : (editor.errorMessage ?? (draft && getRefusalText(draft)));

  return (
    <Screen
      footer={
        <>
          {form.hasInvalidBoleto ? (
            <AppText variant="detail" centered>
              {t('editor.invalidBoleto')}
            </AppText>
          ) : (
            <InlineError message={errorMessage} centered />
          )}
          <Button
            label={t(
              draft && isEditOfDeletedBill(draft)
                ? 'editor.saveAsNew'
                : 'editor.save'
            )}
            busy={editor.isSaving}
            disabled={form.hasInvalidBoleto}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <OfflineBanner message={t('editor.offline')} />
      <BillFormFields billId={source.id} form={form} today={today} />
      {payee !== undefined && !editor.isSaving && (
        <Button
          label={t(draft ? 'draftDeletion.action' : 'billDeletion.action')}
          icon={Trash}
          variant="destructive"
          onPress={() => setDeletionTarget({ id: source.id, payee, draft })}
        />
      )}
      {deletionTarget && (
        <DeleteBillModal
          target={deletionTarget}
          onDeleted={() => {
            setDeletionTarget(null);
            editor.returnToList();
          }}
          onCancel={() => setDeletionTarget(null)}
        />
      )}
      <BillVerificationModal
        visible={editor.isVerifying}
        onVerified={form.submitForm}
        onCancel={editor.cancelVerification}
      />
      <UnsavedChangesGuard
        hasUnsavedChanges={editor.hasUnsavedChanges}
        title={t('unsavedChanges.title')}
        message={t('unsavedChanges.message')}
        confirmLabel={t('unsavedChanges.confirm')}
        cancelLabel={t('unsavedChanges.cancel')}
      />
    </Screen>
  );
}
