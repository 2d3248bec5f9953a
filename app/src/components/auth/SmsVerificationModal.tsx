import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { Button, SheetModal } from '../ui';
import { SmsVerificationForm } from './components/SmsVerificationForm';

interface SmsVerificationModalProps {
  visible: boolean;
  /** Called once the session has SMS-verified tokens. The caller closes the modal. */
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
  return (
    <SheetModal
      visible={visible}
      title={t('verification.title')}
      onClose={onCancel}
    >
      {visible && account && (
        <SmsVerificationForm account={account} onVerified={onVerified} />
      )}
      <Button label={t('ui:cancel')} variant="secondary" onPress={onCancel} />
    </SheetModal>
  );
}
