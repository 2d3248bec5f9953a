import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../../theme';
import { AppText } from '../../ui';

interface BalanceLabelProps {
  label: string;
}

export function BalanceLabel({ label }: BalanceLabelProps) {
  return (
    <View style={styles.row}>
      <AppText variant="detail" style={styles.label}>
        {label}
      </AppText>
      <ChevronRight size={sizes.icon} color={colors.secondaryText} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
