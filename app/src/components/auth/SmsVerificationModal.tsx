import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useIsLocked } from '../../hooks/useIsLocked';
import { Button, SheetModal } from '../ui';
import { SmsVerificationForm } from './components/SmsVerificationForm';

interface SmsVerificationModalProps {
  visible: boolean;
  /** Called once the session has the rights of an SMS sign-in. The caller closes the modal. */
  onVerified: () => void;
  onCancel: () => void;
}

/** Answers SMS_VERIFICATION_REQUIRED. Each opening sends a code to the account's phone. */
export function SmsVerificationModal({
  visible,
  onVerified,
  onCancel,
}: SmsVerificationModalProps) {
  const { t } = useTranslation(['auth', 'ui']);
  const { data: account } = useAccount();
  const isLocked = useIsLocked();
  // A late response must not open it over the lock. Any code has expired by then, so none is lost.
  const isOpen = visible && !isLocked;

  return (
    <SheetModal
      visible={isOpen}
      title={t('verification.title')}
      onClose={onCancel}
    >
      {isOpen && account && (
        <SmsVerificationForm account={account} onVerified={onVerified} />
      )}
      <Button label={t('ui:cancel')} variant="secondary" onPress={onCancel} />
    </SheetModal>
  );
}
