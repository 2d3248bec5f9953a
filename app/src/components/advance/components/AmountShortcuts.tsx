import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Chip } from '../../ui';

const FIXED_SHORTCUTS = [
  { label: 'R$ 50', cents: 5000 },
  { label: 'R$ 100', cents: 10_000 },
  { label: 'R$ 200', cents: 20_000 },
];

interface AmountShortcutsProps {
  minimumCents: number;
  availableCents: number;
  selectedCents: number | null;
  onSelect: (cents: number) => void;
}

export function AmountShortcuts({
  minimumCents,
  availableCents,
  selectedCents,
  onSelect,
}: AmountShortcutsProps) {
  const { t } = useTranslation('advance');
  const shortcuts = [
    ...FIXED_SHORTCUTS,
    { label: t('amount.all'), cents: availableCents },
  ];

  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, cents }) => (
        <Chip
          key={label}
          label={label}
          compact
          selected={cents === selectedCents}
          disabled={cents < minimumCents || cents > availableCents}
          onPress={() => onSelect(cents)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
