import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatLocalDate, parseLocalDate } from '@folego/core';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../deviceServices';

/**
 * Uses the imperative API, because the library's component resets the selected
 * date whenever a render gives it new callbacks.
 */
export function AndroidDatePicker({
  initialDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  onError,
}: DatePickerProps) {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseLocalDate(initialDate),
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => handleConfirm(formatLocalDate(date)),
      onDismiss: () => handleCancel(),
      onError: () => handleError(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialDate, confirmLabel, cancelLabel]);

  return null;
}
