import { useTranslation } from 'react-i18next';
import { ConfirmationModal } from '../../ui';

interface SignOutModalProps {
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function SignOutModal({
  visible,
  onConfirm,
  onCancel,
}: SignOutModalProps) {
  const { t } = useTranslation('auth');
  return (
    <ConfirmationModal
      visible={visible}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.confirm')}
      destructive
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
