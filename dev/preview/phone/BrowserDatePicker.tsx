import { useEffect, useRef, useState } from 'react';
import type { DatePickerProps } from '../../../app/src/services/deviceServices';

export function BrowserDatePicker({
  initialDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [date, setDate] = useState(initialDate);
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} onCancel={onCancel}>
      <form method="dialog" onSubmit={() => onConfirm(date)}>
        <input
          type="date"
          aria-label="Date"
          required
          min="1900-01-01"
          max="2099-12-31"
          value={date}
          onChange={(event) => setDate(event.target.value)}
        />
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
        <button type="submit">{confirmLabel}</button>
      </form>
    </dialog>
  );
}
