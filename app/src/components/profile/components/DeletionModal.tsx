import { formatMoney, type Account } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useIsLocked } from '../../../hooks/useIsLocked';
import { SmsVerificationForm } from '../../auth';
import { AppText, Button, InlineError, SheetModal } from '../../ui';
import { useAccountDeletion } from '../hooks/useAccountDeletion';

interface DeletionModalProps {
  visible: boolean;
  account: Account;
  onCancel: () => void;
}

/** Holds the SMS step too, because iOS cannot present a modal while it dismisses another. */
export function DeletionModal({
  visible,
  account,
  onCancel,
}: DeletionModalProps) {
  const { t } = useTranslation(['profile', 'auth', 'ui']);
  const isLocked = useIsLocked();
  const deletion = useAccountDeletion();
  const { needsSmsVerification, isDeleting } = deletion;

  function handleClose() {
    if (isDeleting) return;
    deletion.resetDeletion();
    onCancel();
  }

  return (
    <SheetModal
      visible={visible && !isLocked}
      title={t(
        needsSmsVerification
          ? 'auth:verification.title'
          : 'deletion.confirmTitle'
      )}
      onClose={handleClose}
    >
      {needsSmsVerification ? (
        <SmsVerificationForm
          account={account}
          onVerified={deletion.deleteAccount}
        />
      ) : (
        <>
          <AppText color="secondaryText">
            {t('deletion.confirmMessage')}
          </AppText>
          {account.outstandingCents > 0 && (
            <AppText>
              {t('deletion.confirmOwed', {
                amount: formatMoney(account.outstandingCents),
              })}
            </AppText>
          )}
          <InlineError message={deletion.errorMessage} />
          <Button
            label={t('deletion.confirm')}
            variant="destructive"
            busy={isDeleting}
            onPress={deletion.deleteAccount}
          />
        </>
      )}
      <Button
        label={t('ui:cancel')}
        variant="secondary"
        disabled={isDeleting}
        onPress={handleClose}
      />
    </SheetModal>
  );
}
