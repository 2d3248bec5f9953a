import { StyleSheet, View } from 'react-native';
import { colors, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { useHasLargeText } from './hooks/useHasLargeText';

const VALUE_VARIANTS = {
  plain: 'label',
  total: 'heading',
  code: 'code',
} as const;

interface ValueRowProps {
  label: string;
  value: string;
  /** `total` closes a sum under a rule; `code` is monospaced and selectable. */
  variant?: keyof typeof VALUE_VARIANTS;
  /** The colour of `value`. */
  color?: ColorName;
}

export function ValueRow({
  label,
  value,
  variant = 'plain',
  color,
}: ValueRowProps) {
  const hasLargeText = useHasLargeText();
  const isTotal = variant === 'total';
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.row, isTotal && styles.totalRow]}
    >
      <AppText
        variant={isTotal ? 'body' : 'detail'}
        style={[styles.label, hasLargeText && styles.fullWidthLabel]}
      >
        {label}
      </AppText>
      <AppText
        variant={VALUE_VARIANTS[variant]}
        color={color}
        selectable={variant === 'code'}
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  totalRow: {
    paddingTop: spacing.md,
    marginTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  // The value moves to its own line when it would leave the label less than this basis.
  label: { flexGrow: 1, flexBasis: '35%' },
  fullWidthLabel: { flexBasis: '100%' },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
