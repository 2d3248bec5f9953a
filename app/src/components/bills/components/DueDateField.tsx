import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useServices } from '../../../hooks/useServices';
import { SelectionField } from './SelectionField';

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
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectionField
        label={t('editor.dueDate')}
        icon={Calendar}
        valueText={date ? formatDate(date) : undefined}
        placeholder={t('editor.dueDatePlaceholder')}
        isReadOnly={isEncoded}
        hint={isEncoded ? t('editor.encoded') : undefined}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          initialDate={date || today}
          confirmLabel={t('editor.done')}
          cancelLabel={t('ui:cancel')}
          onConfirm={(selectedDate) => {
            setIsOpen(false);
            onChange(selectedDate);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
