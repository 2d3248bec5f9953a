import { extractDigits, parseBoleto } from '@folego/core';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { spacing } from '../../../theme';
import { Banner, Button } from '../../ui';
import { BoletoScannerModal } from './BoletoScannerModal';

type InputState =
  'idle' | 'scanning' | 'cameraDenied' | 'cameraFailed' | 'clipboardEmpty';

interface BoletoInputButtonsProps {
  today: string;
  onInput: (digits: string) => void;
}

export function BoletoInputButtons({
  today,
  onInput,
}: BoletoInputButtonsProps) {
  const { t } = useTranslation('bills');
  const { clipboard, haptics, permissions } = useServices();
  const [state, setState] = useState<InputState>('idle');

  async function openScanner() {
    Keyboard.dismiss();
    const status = await permissions.requestCameraPermission();
    setState(status === 'granted' ? 'scanning' : 'cameraDenied');
  }

  function handleRead(barcode: string) {
    // The camera often reads a barcode partially, so an invalid read is not an error.
    if (!parseBoleto(barcode, today).valid) return;
    haptics.triggerFeedback('success');
    setState('idle');
    onInput(barcode);
  }

  async function pasteLine() {
    const digits = extractDigits(await clipboard.readText());
    setState(digits ? 'idle' : 'clipboardEmpty');
    if (digits) onInput(digits);
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.cell}>
          <Button
            label={t('boleto.scan')}
            icon={ScanBarcode}
            variant="secondary"
            onPress={openScanner}
          />
        </View>
        <View style={styles.cell}>
          <Button
            label={t('boleto.paste')}
            icon={ClipboardPaste}
            variant="secondary"
            onPress={pasteLine}
          />
        </View>
      </View>
      {state === 'clipboardEmpty' && (
        <Banner message={t('boleto.clipboardEmpty')} announced />
      )}
      {state === 'cameraDenied' && (
        <Banner
          tone="warning"
          icon={CameraOff}
          message={t('boleto.cameraDenied')}
          announced
          action={{
            label: t('boleto.openSettings'),
            onPress: permissions.openSystemSettings,
          }}
        />
      )}
      {state === 'cameraFailed' && (
        <Banner
          tone="warning"
          icon={CameraOff}
          message={t('boleto.cameraFailed')}
          announced
        />
      )}
      {state === 'scanning' && (
        <BoletoScannerModal
          onRead={handleRead}
          onError={() => setState('cameraFailed')}
          onClose={() => setState('idle')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
});
