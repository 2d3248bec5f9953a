import { buildFormValues, parseBillForm } from './billForm';

function parseValues(overrides) {
  const values = {
    ...buildFormValues(),
    payee: 'Energia',
    amountText: '50',
    dueDate: '2027-09-20',
  };
  return parseBillForm({ ...values, ...overrides }, '2027-09-10');
}

test('a form with no line gives its typed fields and the defaults', () => {
  expect(
    parseValues({ payee: ' Energia ', amountText: 'R$ 1.234,5' }).fields
  ).toEqual({
    payee: 'Energia',
    category: 'other',
    amountCents: 123450,
    dueDate: '2027-09-20',
    boletoLine: null,
    recurrence: 'none',
    remindDaysBefore: 3,
  });
});

test('a line that encodes nothing keeps the typed amount and date', () => {
  const boletoDigits = '34191091233456788005871234570043100000000000000';
  expect(parseValues({ boletoDigits }).fields).toMatchObject({
    amountCents: 5000,
    dueDate: '2027-09-20',
  });
});

test('an invalid line gives no fields', () => {
  expect(parseValues({ boletoDigits: '341' })).toMatchObject({
    hasInvalidBoleto: true,
    fields: null,
  });
});

test.each([
  [{ payee: ' ' }, { payee: 'payeeRequired' }],
  [{ amountText: '' }, { amountText: 'amountRequired' }],
  [{ amountText: '0,00' }, { amountText: 'amountRequired' }],
  [{ amountText: '1,234' }, { amountText: 'amountMalformed' }],
  [{ amountText: '10.000.000,01' }, { amountText: 'amountTooHigh' }],
  [
    { boletoDigits: '34191091233456788005871234570068619352000000000' },
    { amountText: 'amountTooHigh' },
  ],
  [{ dueDate: '' }, { dueDate: 'dueDateRequired' }],
  [{ dueDate: '2100-01-01' }, { dueDate: 'dueDateOutOfRange' }],
])('%j gives errors %j', (overrides, expectedErrors) => {
  expect(parseValues(overrides).errors).toEqual(expectedErrors);
});
