import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';
import { AppText } from '../../ui';

interface LogoProps {
  /** Stacks the symbol over the name, at the size of a balance. */
  large?: boolean;
}

export function Logo({ large = false }: LogoProps) {
  return (
    <View style={large ? styles.column : styles.row}>
      <View style={[styles.tile, large && styles.largeTile]}>
        <Wind
          size={large ? sizes.largeIcon : spacing.xl}
          color={colors.onAccent}
        />
      </View>
      <AppText variant={large ? 'balance' : 'title'} allowFontScaling={false}>
        Fôlego
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { alignItems: 'center', gap: spacing.sm },
  tile: {
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  largeTile: { padding: spacing.md, borderRadius: radii.hero },
});
