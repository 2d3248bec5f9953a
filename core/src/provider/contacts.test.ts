import fc from 'fast-check';
import { formatCpf } from '../identifiers';
import { readContacts } from './contacts';

const CPF = '11987654374';
const PHONE = '+5551998259765';
const ACCOUNT = { bank: '001', branch: '0001', number: '654321-0' };

function readField(field, value, cpf = CPF) {
  const { contacts, warnings } = readContacts({
    cpf,
    phone: PHONE,
    [field]: value,
  });
  return {
    value: contacts[field],
    warnedFields: warnings.map((warning) => warning.field),
  };
}

test.each([
  ['119.876.543-74', 'cpf', CPF],
  [' 11987654374 ', 'cpf', CPF],
  [11987654374, 'cpf', CPF],
  ['00011987654374', 'cpf', CPF],
  ['51998259765', 'phone', PHONE],
  ['(11) 98765-4374', 'phone', '+5511987654374'],
  ['+55 11 98888-0001', 'phone', '+5511988880001'],
  ['5511988880001', 'phone', '+5511988880001'],
  ['11 98888-0001', 'phone', '+5511988880001'],
  ['Ana@Example.com', 'email', 'ana@example.com'],
  ['11.222.333/0001-81', 'cnpj', '11222333000181'],
  [
    '0b0e6f0e-3c1b-4f5a-9d55-0d6f8f1c2a10',
    'evp',
    '0b0e6f0e-3c1b-4f5a-9d55-0d6f8f1c2a10',
  ],
])('pixKey %j is the %s key %s', (input, type, value) => {
  expect(readField('pixKey', input)).toEqual({
    value: { type, value },
    warnedFields: [],
  });
});

test.each(['123456797', 123456797, '1.234.567-97'])(
  "pixKey %j is the row's CPF without its leading zeros",
  (input) => {
    expect(readField('pixKey', input, '00123456797').value).toEqual({
      type: 'cpf',
      value: '00123456797',
    });
  }
);

test.each([
  ['pixKey', '119.876.534-74'],
  ['pixKey', '119876534-74'],
  ['pixKey', '119 876 534 74'],
  ['pixKey', '11987653474'],
  ['pixKey', '00011987653474'],
  ['pixKey', '123.456.789-09'],
  ['pixKey', '519.982.597-65'],
  ['pixKey', '(11) 99999-9999'],
  ['pixKey', 'N/A'],
  ['pixKey', '(119.876.534-74)'],
  ['pixKey', "'119.876.53474"],
  ['pixKey', '11.987.653.474'],
  ['pixKey', '11987653-474'],
  ['pixKey', '119-87653474'],
  ['phone', '119.876.543-74'],
  ['phone', '1198881234.0'],
  ['phone', '(11) 8888-1234 r2'],
  ['phone', '(11) 3333-4444'],
  ['phone', '(11) 99999-9999'],
  ['phone', '(11) 90000-0000'],
  ['phone', '98765-4321'],
  ['phone', 'não tem'],
  ['phone', { number: '11988880001' }],
  ['bankAccount', { bank: '-', branch: '-', number: '-' }],
  ['bankAccount', { ...ACCOUNT, number: 'N/A' }],
  ['bankAccount', { ...ACCOUNT, number: '00000-0' }],
  ['bankAccount', { ...ACCOUNT, branch: '0' }],
  ['bankAccount', { ...ACCOUNT, branch: '' }],
  ['bankAccount', 'N/A'],
])('%s %j is left out with a warning', (field, input) => {
  expect(readField(field, input)).toEqual({
    value: null,
    warnedFields: [field],
  });
});

test.each([
  ['phone', '(  )     -    '],
  ['phone', null],
  ['pixKey', '   .   .   -  '],
  ['pixKey', ''],
  ['bankAccount', { bank: '', branch: ' ', number: null }],
  ['bankAccount', ''],
])('%s %j is absent with no warning', (field, input) => {
  expect(readField(field, input)).toEqual({ value: null, warnedFields: [] });
});

test('a phone sent as a number is read', () => {
  expect(readField('phone', 11988880001).value).toBe('+5511988880001');
});

test('an account with the check digit X is kept', () => {
  const account = { ...ACCOUNT, number: '12345-X' };
  expect(readField('bankAccount', account).value).toEqual(account);
});

test("no one-digit typo of the row's CPF is a Pix key", () => {
  fc.assert(
    fc.property(
      fc.nat(10),
      fc.nat(9),
      fc.boolean(),
      (index, digit, isPunctuated) => {
        const typo = CPF.slice(0, index) + digit + CPF.slice(index + 1);
        fc.pre(typo !== CPF);
        expect(
          readField('pixKey', isPunctuated ? formatCpf(typo) : typo).value
        ).toBeNull();
      }
    ),
    { seed: 1, numRuns: 500 }
  );
});
