import type { BillFields } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import type { AppNavigation } from '../../../navigation/routes';
import { saveBill } from '../utils/draftOperations';
import { needsSmsCode, needsSync } from '../utils/draftStorage';
import { useBillDrafts } from './useBillDrafts';
import { useBillForm } from './useBillForm';
import { useBillMutation } from './useBillMutation';

/** What the editor opened: a stored draft, a saved bill, or an empty form with no `fields`. */
export interface EditorSource {
  id: string;
  fields?: BillFields;
}

export function useBillEditor(
  { id, fields: initialFields }: EditorSource,
  today: string
) {
  const navigation = useNavigation<AppNavigation>();
  const { permissionStatus, requestPermission } = useNotificationPermission();
  const [exitTarget, setExitTarget] = useState<'previous' | 'list' | null>(
    null
  );
  const [isVerifying, setIsVerifying] = useState(false);

  const mutation = useBillMutation(saveBill, (draft) => {
    if (draft && !needsSync(draft)) return setIsVerifying(needsSmsCode(draft));
    // Only the list shows a draft.
    setExitTarget(draft ? 'list' : 'previous');
    if (!initialFields && permissionStatus === 'requestable')
      void requestPermission();
  });
  const isSaving = mutation.isPending;
  const form = useBillForm({
    initialFields,
    today,
    isReadOnly: isSaving,
    onSubmit: (fields) => {
      setIsVerifying(false);
      mutation.mutate({ id, fields });
    },
  });

  // In an effect, because the guard must be off before the screen is removed.
  useEffect(() => {
    if (exitTarget === 'previous') navigation.goBack();
    if (exitTarget === 'list')
      navigation.popTo('MainTabs', { screen: 'Bills' });
  }, [exitTarget, navigation]);

  return {
    form,
    draft: useBillDrafts().find((draft) => draft.id === id),
    hasUnsavedChanges: form.isDirty && exitTarget === null,
    isSaving,
    errorMessage: mutation.errorMessage,
    isVerifying,
    cancelVerification: () => setIsVerifying(false),
    returnToList: () => setExitTarget('list'),
  };
}
