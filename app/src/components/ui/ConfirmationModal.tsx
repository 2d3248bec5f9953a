import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { SheetModal } from './SheetModal';

interface ConfirmationModalProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  /** Why the confirmed action failed. */
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationModal({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  busy = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmationModalProps) {
  const { t } = useTranslation('ui');
  const handleClose = () => {
    if (!busy) onCancel();
  };

  return (
    <SheetModal visible={visible} title={title} onClose={handleClose}>
      <AppText color="secondaryText">{message}</AppText>
      <InlineError message={error} />
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('cancel')}
        variant="secondary"
        disabled={busy}
        onPress={onCancel}
      />
    </SheetModal>
  );
}
