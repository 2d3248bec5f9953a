import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { colors, radii, spacing } from '../../../theme';
import { Button, Screen, ScreenTitle } from '../../ui';

interface BoletoScannerModalProps {
  onRead: (barcode: string) => void;
  onError: () => void;
  onClose: () => void;
}

export function BoletoScannerModal({
  onRead,
  onError,
  onClose,
}: BoletoScannerModalProps) {
  const { t } = useTranslation('bills');
  const { BarcodeCamera } = useServices();

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      <Screen
        variant="fullScreen"
        footer={
          <Button
            label={t('scanner.typeInstead')}
            variant="secondary"
            onPress={onClose}
          />
        }
      >
        <ScreenTitle
          title={t('scanner.title')}
          subtitle={t('scanner.instruction')}
        />
        <View style={styles.viewfinder}>
          <BarcodeCamera onRead={onRead} onError={onError} />
          <View style={styles.guide} />
        </View>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    minHeight: 320,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.card,
  },
  // Along the long side of the image, where 44 digits get the most pixels. It crops nothing.
  guide: {
    position: 'absolute',
    top: spacing.page,
    bottom: spacing.page,
    left: '32%',
    right: '32%',
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
});
