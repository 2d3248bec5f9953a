import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../locales/createI18n';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const onConfirm = jest.fn();
const onCancel = jest.fn();
let calendar;

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <I18nextProvider i18n={createI18n('pt-BR')}>
      <IosDatePicker
        initialDate="2027-09-10"
        confirmLabel="OK"
        cancelLabel="Cancelar"
        onConfirm={onConfirm}
        onCancel={onCancel}
      />
    </I18nextProvider>
  );
  calendar = screen.root.findByType('DateTimePicker');
});

test('the calendar uses the dark theme', () => {
  expect(calendar.props.themeVariant).toBe('dark');
});

test('the calendar opens on initialDate in the local time zone', () => {
  expect(calendar.props.value).toEqual(new Date(2027, 8, 10, 12));
});

test('the confirm button reports the last selected local date', () => {
  fireEvent(calendar, 'valueChange', {}, new Date(2027, 8, 12));
  fireEvent(calendar, 'valueChange', {}, new Date(2027, 8, 30, 23, 30));

  fireEvent.press(screen.getByRole('button', { name: 'OK' }));

  expect(onConfirm.mock.calls).toEqual([['2027-09-30']]);
});

test('the cancel button discards the selection', () => {
  fireEvent(calendar, 'valueChange', {}, new Date(2027, 8, 12));

  fireEvent.press(screen.getByRole('button', { name: 'Cancelar' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
