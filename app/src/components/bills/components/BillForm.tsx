import type { BillFields } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import type { AppNavigation } from '../../../navigation/routes';
import { useNotificationPermission } from '../../alerts';
import {
  AppText,
  Banner,
  Button,
  InlineError,
  OfflineBanner,
  Screen,
  UnsavedChangesGuard,
} from '../../ui';
import { useBillDrafts } from '../hooks/useBillDrafts';
import { useBillForm } from '../hooks/useBillForm';
import { useBillMutation } from '../hooks/useBillMutation';
import { saveBill } from '../utils/billOperations';
import { BillFormFields } from './BillFormFields';
import { DeleteBillModal } from './DeleteBillModal';

/** What the editor opened: an empty form, a stored draft or a saved bill. */
export interface EditorSource {
  id: string;
  isNew: boolean;
  fields?: BillFields;
  refusalCode?: string | null;
}

type EditorPhase = 'editing' | 'deleting' | 'saved' | 'deleted';

interface BillFormProps {
  source: EditorSource;
  today: string;
}

export function BillForm({ source, today }: BillFormProps) {
  const { id, isNew, refusalCode } = source;
  const { t } = useTranslation('bills');
  const navigation = useNavigation<AppNavigation>();
  const translateError = useErrorTranslator();
  const { permissionStatus, requestPermission } = useNotificationPermission();
  const [phase, setPhase] = useState<EditorPhase>('editing');
  const isFinished = phase === 'saved' || phase === 'deleted';
  const isDraft = useBillDrafts().some((draft) => draft.id === id);

  const mutation = useBillMutation(saveBill, () => {
    setPhase('saved');
    if (isNew && permissionStatus === 'requestable') void requestPermission();
  });
  const form = useBillForm({
    initialFields: source.fields,
    today,
    onSubmit: (fields) =>
      mutation.mutate({ id, isNew, fields, refusalCode: null }),
  });

  const errorMessage = form.hasVisibleErrors
    ? t('fieldErrors.summary')
    : mutation.errorMessage;

  const closeEditor = useEffectEvent(() => {
    // Only the Bills tab shows a draft, and a deleted bill has no screen to return to.
    if (phase === 'saved' && !isDraft) navigation.goBack();
    else navigation.popTo('MainTabs', { screen: 'Bills' });
  });
  // In an effect, because the guard must be off before the screen is removed.
  useEffect(() => {
    if (isFinished) closeEditor();
  }, [isFinished]);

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
            label={t('editor.save')}
            busy={mutation.isPending}
            disabled={form.hasInvalidBoleto}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <OfflineBanner message={t('editor.offline')} />
      {refusalCode ? (
        <Banner
          tone="error"
          message={t('drafts.refused', { reason: translateError(refusalCode) })}
        />
      ) : null}
      <BillFormFields form={form} today={today} />
      {source.fields && (
        <Button
          label={t(isDraft ? 'draftDeletion.action' : 'billDeletion.action')}
          icon={Trash}
          variant="destructive"
          onPress={() => setPhase('deleting')}
        />
      )}
      {source.fields && phase === 'deleting' && (
        <DeleteBillModal
          target={{ id, isDraft, payee: source.fields.payee }}
          onDeleted={() => setPhase('deleted')}
          onCancel={() => setPhase('editing')}
        />
      )}
      <UnsavedChangesGuard
        hasUnsavedChanges={form.isDirty && !isFinished}
        title={t('unsavedChanges.title')}
        message={t('unsavedChanges.message')}
        confirmLabel={t('unsavedChanges.confirm')}
        cancelLabel={t('unsavedChanges.cancel')}
      />
    </Screen>
  );
}
