import { useTranslation } from 'react-i18next';
import { useSession } from '../../../hooks/useSession';
import { ConfirmationModal } from '../../ui';

interface SignOutModalProps {
  visible: boolean;
  onCancel: () => void;
}

export function SignOutModal({ visible, onCancel }: SignOutModalProps) {
  const { t } = useTranslation('auth');
  const { signOut } = useSession();
  return (
    <ConfirmationModal
      visible={visible}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.confirm')}
      destructive
      onConfirm={() => signOut('requested')}
      onCancel={onCancel}
    />
  );
}
