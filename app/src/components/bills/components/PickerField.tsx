import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../../theme';
import { Button, FieldFrame, SheetModal } from '../../ui';
import { SelectionField } from './SelectionField';

interface PickerFieldProps<Value> {
  label: string;
  hint?: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PickerField<Value extends string | number>({
  label,
  hint,
  options,
  value,
  onChange,
}: PickerFieldProps<Value>) {
  const { t } = useTranslation('bills');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  // The iOS picker is a 216 pt wheel, so it opens in a sheet. Android's opens its own dialog.
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(_value, index) => onChange(options[index]!.value)}
      dropdownIconColor={colors.accent}
      style={isWheel ? undefined : styles.inlinePicker}
      itemStyle={styles.wheelItem}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} color={colors.text} />
      ))}
    </Picker>
  );
  if (!isWheel) {
    return (
      <FieldFrame label={label} hint={hint}>
        {picker}
      </FieldFrame>
    );
  }

  return (
    <>
      <SelectionField
        label={label}
        hint={hint}
        icon={ChevronDown}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <SheetModal visible={isSheetOpen} title={label} onClose={closeSheet}>
        {picker}
        <Button label={t('editor.done')} onPress={closeSheet} />
      </SheetModal>
    </>
  );
}

const styles = StyleSheet.create({
  inlinePicker: {
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.sm,
    borderWidth: 0,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  wheelItem: { color: colors.text },
});
