import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import { AppText } from '../../ui';

export function Logo() {
  return (
    <View style={styles.logo}>
      <View style={styles.tile}>
        <Wind color={colors.onAccent} />
      </View>
      <AppText variant="title" allowFontScaling={false}>
        Fôlego
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
});
