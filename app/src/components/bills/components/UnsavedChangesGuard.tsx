import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationModal } from '../../ui';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
}

/** Asks for confirmation before any navigation removes the screen. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: UnsavedChangesGuardProps) {
  const { t } = useTranslation('bills');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action)
  );
  if (!blockedAction) return null;

  return (
    <ConfirmationModal
      visible
      destructive
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.confirm')}
      cancelLabel={t('unsavedChanges.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
