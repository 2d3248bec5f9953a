import DateTimePicker from '@react-native-community/datetimepicker';
import { formatLocalDate, parseLocalDate } from '@folego/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, SheetModal } from '../../components/ui';
import { colors } from '../../theme';
import { createDateFormatter } from '../../utils/dateFormatter';
import type { DatePickerProps } from '../deviceServices';

/** The iOS picker is only a view, so the sheet and its buttons are the app's. */
export function IosDatePicker({
  initialDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { t } = useTranslation('ui');
  const { formatDate } = createDateFormatter(t);
  const [selectedDate, setSelectedDate] = useState(initialDate);

  return (
    <SheetModal visible title={formatDate(selectedDate)} onClose={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="dark"
        accentColor={colors.accent}
        style={styles.calendar}
        value={parseLocalDate(selectedDate)}
        onValueChange={(_event, date) => setSelectedDate(formatLocalDate(date))}
      />
      <Button label={confirmLabel} onPress={() => onConfirm(selectedDate)} />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
