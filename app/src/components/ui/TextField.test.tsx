import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { createI18n } from '../../locales/createI18n';
import { TextField } from './TextField';

function renderInput(props, locale = 'pt-BR') {
  render(
    <I18nextProvider i18n={createI18n(locale)}>
      <TextField label="Field" inputMode="numeric" {...props} />
    </I18nextProvider>
  );
  return screen.getByLabelText('Field');
}

test.each([
  ['pt-BR', 'OK'],
  ['en', 'Done'],
])('with locale %s, the keypad button is labelled %s', (locale, expected) => {
  expect(renderInput({}, locale)).toHaveProp(
    'inputAccessoryViewButtonLabel',
    expected
  );
});

test('a multiline field has submitBehavior blurAndSubmit', () => {
  expect(renderInput({ multiline: true })).toHaveProp(
    'submitBehavior',
    'blurAndSubmit'
  );
});

test('the selection colour is dark on Android, where it is opaque', () => {
  expect(renderInput()).toHaveProp(
    'selectionColor',
    Platform.select({ android: '#3d5a8a', ios: '#81b0ff' })
  );
});
