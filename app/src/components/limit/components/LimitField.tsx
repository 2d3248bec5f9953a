import { formatDecimal, parseMoney } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AmountField, type AmountFeedback } from '../../balance';
import { Chip } from '../../ui';

interface LimitFieldProps {
  /** The amount as typed, or null for no limit. */
  value: string | null;
  onChange: (value: string | null) => void;
  feedback: AmountFeedback;
}

export function LimitField({ value, onChange, feedback }: LimitFieldProps) {
  const { t } = useTranslation('limit');
  return (
    <>
      <AmountField
        label={t('label')}
        placeholder={value === null ? t('unlimited') : undefined}
        value={value ?? ''}
        onChangeText={onChange}
        feedback={feedback}
        selectTextOnFocus
      />
      <View style={styles.shortcuts}>
        <Chip
          label={t('pause')}
          selected={value !== null && parseMoney(value) === 0}
          onPress={() => onChange(formatDecimal(0))}
        />
        <Chip
          label={t('unlimited')}
          selected={value === null}
          onPress={() => onChange(null)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
