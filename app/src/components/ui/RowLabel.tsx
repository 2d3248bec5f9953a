import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme';
import { AppText } from './AppText';

interface RowLabelProps {
  label: string;
  description?: string;
  color?: ColorName;
}

/** The text of a row. It takes the width that the row's icons and controls leave. */
export function RowLabel({ label, description, color }: RowLabelProps) {
  return (
    <View style={styles.texts}>
      <AppText variant="heading" color={color}>
        {label}
      </AppText>
      {description ? <AppText variant="detail">{description}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
