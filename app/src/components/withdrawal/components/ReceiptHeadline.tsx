import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../../theme';
import { AppText, LargeAmount, TONES, useAnnouncement } from '../../ui';
import { STATUS_APPEARANCE } from '../utils/statusAppearance';
import type { PaymentStatus } from '../utils/withdrawalStatus';

interface ReceiptHeadlineProps {
  status: PaymentStatus;
  title: string;
  cents: number;
  caption: string;
}

export function ReceiptHeadline({
  status,
  title,
  cents,
  caption,
}: ReceiptHeadlineProps) {
  const { icon: Icon, tone } = STATUS_APPEARANCE[status];
  useAnnouncement(title);

  return (
    <View style={styles.headline}>
      <Icon size={sizes.largeIcon} color={colors[TONES[tone].color]} />
      <AppText variant="subtitle" role="heading" centered style={styles.title}>
        {title}
      </AppText>
      <LargeAmount
        cents={cents}
        color={tone === 'error' ? 'secondaryText' : 'text'}
      />
      <AppText variant="detail" centered>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', marginBottom: spacing.xs },
  title: { marginTop: spacing.xs },
});
