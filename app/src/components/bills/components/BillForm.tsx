import type { BillFields } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import type { AppNavigation } from '../../../navigation/routes';
import { useNotificationPermission } from '../../alerts';
import { Banner, Button, InlineError, OfflineBanner, Screen } from '../../ui';
import { useBillForm } from '../hooks/useBillForm';
import { useBillMutation } from '../hooks/useBillMutation';
import { saveBill } from '../utils/billOperations';
import { BillFormFields } from './BillFormFields';
import { DeleteBillModal } from './DeleteBillModal';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

/** What the editor opened: an empty form, a stored draft or a saved bill. */
export interface EditorSource {
  id: string;
  isNew: boolean;
  isDraft: boolean;
  fields?: BillFields;
  refusalCode?: string | null;
}

interface BillFormProps {
  source: EditorSource;
  today: string;
}

export function BillForm({ source, today }: BillFormProps) {
  const { id, isNew, isDraft, refusalCode } = source;
  const { t } = useTranslation('bills');
  const navigation = useNavigation<AppNavigation>();
  const translateError = useErrorTranslator();
  const { permissionStatus, requestPermission } = useNotificationPermission();
  const [phase, setPhase] = useState<'editing' | 'deleting' | 'finished'>(
    'editing'
  );

  const mutation = useBillMutation(saveBill, () => {
    setPhase('finished');
    if (isNew && permissionStatus === 'requestable') void requestPermission();
  });
  const form = useBillForm({
    initialFields: source.fields,
    today,
    onSubmit: (fields) =>
      mutation.mutate({ id, isNew, fields, refusalCode: null }),
  });

  // In an effect, because the guard must be off before the screen is removed.
  useEffect(() => {
    if (phase === 'finished') navigation.popTo('MainTabs', { screen: 'Bills' });
  }, [phase, navigation]);

  return (
    <Screen
      footer={
        <>
          <InlineError
            message={
              form.hasVisibleErrors
                ? t('fieldErrors.summary')
                : mutation.errorMessage
            }
          />
          <Button
            label={t('editor.save')}
            busy={mutation.isPending}
            disabled={form.hasInvalidBoleto}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <OfflineBanner message={t('offline')} />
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
          onDeleted={() => setPhase('finished')}
          onCancel={() => setPhase('editing')}
        />
      )}
      <UnsavedChangesGuard
        hasUnsavedChanges={form.isDirty && phase !== 'finished'}
      />
    </Screen>
  );
}
