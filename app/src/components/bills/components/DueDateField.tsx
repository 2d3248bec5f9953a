import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useServices } from '../../../hooks/useServices';
import { SelectionField } from './SelectionField';

type PickerState = 'closed' | 'open' | 'failed';

interface DueDateFieldProps {
  /** Empty until a date is chosen. */
  date: string;
  today: string;
  /** The boleto line encodes `date`, which makes it read-only. */
  isEncoded: boolean;
  error?: string;
  onChange: (date: string) => void;
}

export function DueDateField({
  date,
  today,
  isEncoded,
  error,
  onChange,
}: DueDateFieldProps) {
  const { t } = useTranslation(['bills', 'ui']);
  const { DatePicker } = useServices();
  const { formatDate } = useDateFormatter();
  const [pickerState, setPickerState] = useState<PickerState>('closed');

  return (
    <>
      <SelectionField
        label={t('editor.dueDate')}
        icon={Calendar}
        valueText={date ? formatDate(date) : undefined}
        placeholder={t('editor.dueDatePlaceholder')}
        isReadOnly={isEncoded}
        hint={isEncoded ? t('editor.encoded') : undefined}
        error={pickerState === 'failed' ? t('editor.calendarFailed') : error}
        onPress={() => setPickerState('open')}
      />
      {pickerState === 'open' && (
        <DatePicker
          initialDate={date || today}
          confirmLabel={t('editor.done')}
          cancelLabel={t('ui:cancel')}
          onConfirm={(selectedDate) => {
            setPickerState('closed');
            onChange(selectedDate);
          }}
          onCancel={() => setPickerState('closed')}
          onError={() => setPickerState('failed')}
        />
      )}
    </>
  );
}
