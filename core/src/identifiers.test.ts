import {
  formatPhone,
  maskCpf,
  normalizeCpf,
  normalizePhone,
} from './identifiers';

test.each([
  ['123.456.789-09', '12345678909'],
  [' 123 456 789 09\n', '12345678909'],
  ['CPF: 001.234.567-97', '00123456797'],
  ['123.456.789-00', null],
  ['111.111.111-11', null],
  ['123456797', null],
  ['123456789091', null],
])('normalizeCpf(%j) returns %j', (text, expectedCpf) => {
  expect(normalizeCpf(text)).toBe(expectedCpf);
});

test.each([
  ['(11) 98765-4321', '+5511987654321'],
  ['+55 11 98765-4321', '+5511987654321'],
  ['5511987654321', '+5511987654321'],
  ['011 98765 4321', '+5511987654321'],
  ['+55 (011) 98765-4321', '+5511987654321'],
  ['0055 11 98765-4321', '+5511987654321'],
  ['(55) 99876-5432', '+5555998765432'],
  ['+55 55 99876-5432', '+5555998765432'],
  ['+55 99876-5432', null],
  ['98765-4321', null],
  ['(11) 3456-7890', null],
  ['(11) 98765-43210', null],
  ['+1 197 765 4321', null],
])('normalizePhone(%j) returns %j', (text, expectedPhone) => {
  expect(normalizePhone(text)).toBe(expectedPhone);
});

test('formatPhone omits the country code', () => {
  expect(formatPhone('+5555998765432')).toBe('(55) 99876-5432');
});

test('maskCpf keeps only the middle six digits', () => {
  expect(maskCpf('12345678909')).toBe('•••.456.789-••');
});
