import { normalizePhone } from '@folego/core';
import { formatWithMask } from 'react-native-mask-input';
import { selectPhoneMask } from './masks';

function pastePhone(text) {
  return formatWithMask({ text, mask: selectPhoneMask }).masked;
}

function typePhone(text) {
  return [...text].reduce(
    (value, character) => pastePhone(value + character),
    ''
  );
}

describe.each([
  ['pasted', pastePhone],
  ['typed', typePhone],
])('a %s phone', (_method, enterPhone) => {
  test.each([
    ['11987654321', '(11) 98765-4321', '+5511987654321'],
    ['(11) 9 8765-4321', '(11) 98765-4321', '+5511987654321'],
    ['+55 11 98765-4321', '+55 (11) 98765-4321', '+5511987654321'],
    ['5511987654321', '+55 (11) 98765-4321', '+5511987654321'],
    ['011 98765-4321', '(011) 98765-4321', '+5511987654321'],
    ['+55 (011) 98765-4321', '+55 (011) 98765-4321', '+5511987654321'],
    ['55 98765-4321', '(55) 98765-4321', '+5555987654321'],
    ['+55 55 98765-4321', '+55 (55) 98765-4321', '+5555987654321'],
    ['+55 98765-4321', '+55 (98) 76543-21', null],
  ])(
    '%s is shown as %s and read as %s',
    (text, expectedText, expectedPhone) => {
      expect(enterPhone(text)).toBe(expectedText);
      expect(normalizePhone(enterPhone(text))).toBe(expectedPhone);
    }
  );
});

test('the direction marks of a number copied from iOS Contacts are dropped', () => {
  expect(pastePhone('\u202a+55\u00a011\u00a098765\u20114321\u202c')).toBe(
    '+55 (11) 98765-4321'
  );
});
