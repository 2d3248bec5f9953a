import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { LargeAmount } from './LargeAmount';

interface AmountHeadlineProps {
  label: string;
  cents: number;
  caption?: string;
}

/** The one large number that opens a screen. */
export function AmountHeadline({ label, cents, caption }: AmountHeadlineProps) {
  return (
    <View accessible style={styles.headline}>
      <AppText variant="detail" centered>
        {label}
      </AppText>
      <LargeAmount cents={cents} centered />
      {caption ? (
        <AppText variant="detail" centered>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs, marginBottom: spacing.sm },
});
