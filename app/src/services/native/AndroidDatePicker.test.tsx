import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  initialDate: '2027-09-10',
  confirmLabel: 'OK',
  cancelLabel: 'Cancelar',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
  onError: jest.fn(),
};
let dialog;

beforeEach(() => {
  jest.clearAllMocks();
  render(<AndroidDatePicker {...props} />);
  [dialog] = DateTimePickerAndroid.open.mock.lastCall;
});

test('the dialog opens on initialDate in the local time zone', () => {
  expect(dialog.value).toEqual(new Date(2027, 8, 10, 12));
});

test('a selection late in the day confirms the local date', () => {
  dialog.onValueChange({}, new Date(2027, 8, 30, 23, 30));

  expect(props.onConfirm.mock.calls).toEqual([['2027-09-30']]);
});

test('dismissing the dialog calls onCancel', () => {
  dialog.onDismiss();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('a dialog that fails to open calls onError', () => {
  dialog.onError(new Error('E_NO_ACTIVITY'));

  expect(props.onError).toHaveBeenCalledTimes(1);
});

test('a render with a new callback uses it without reopening the dialog', () => {
  const onConfirm = jest.fn();
  screen.rerender(<AndroidDatePicker {...props} onConfirm={onConfirm} />);

  dialog.onValueChange({}, new Date(2027, 8, 11));

  expect(onConfirm.mock.calls).toEqual([['2027-09-11']]);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('unmounting closes the dialog', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
