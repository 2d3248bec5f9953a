import { createEmployee } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

async function downloadCsv(employment, mediaType = 'text/csv') {
  const employee = await createEmployee(server, {
    employment: {
      grossMonthlySalaryCents: 1200000,
      netMonthlySalaryCents: 900000,
      ...employment,
    },
  });
  await employee.drawAdvance({ amountCents: 123456 });
  await employee.employer.openRun('run', { kind: 'monthly', month: '2027-09' });
  return employee.employer.http.get('/payroll-runs/run').accept(mediaType);
}

test('the CSV has a byte order mark, semicolons, decimal commas and a punctuated CPF', async () => {
  const { headers, text } = await downloadCsv({
    id: 'E1',
    cpf: '00123456797',
    name: 'João Conceição',
  });

  expect(headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(text.split('\r\n')).toEqual([
    '\ufeffMatrícula;CPF;Nome;Total a descontar;Antecipação de salário;Antecipação de 13º;Antecipação de comissões;Pagamento de contas;Total descontado',
    'E1;001.234.567-97;João Conceição;1234,56;1234,56;0,00;0,00;0,00;',
    '',
  ]);
});

test.each([
  ['=1+1', ";'=1+1;"],
  ['@Ana', ";'@Ana;"],
  ['Ana; "Aninha"', ';"Ana; ""Aninha""";'],
  ['Ana\nSouza', ';"Ana\nSouza";'],
])('the name %j stays one text cell', async (name, expectedCell) => {
  expect((await downloadCsv({ name })).text).toContain(expectedCell);
});

test.each([
  ['000123', "'000123"],
  ['12-3', "'12-3"],
  ['1E5', "'1E5"],
  ['1234567890123456', "'1234567890123456"],
  ['123', '123'],
  ['007A', '007A'],
])('the employment id %j is written as %j', async (id, expectedCell) => {
  expect((await downloadCsv({ id })).text).toContain(`\r\n${expectedCell};`);
});

test('an Accept header with a charset selects the CSV', async () => {
  const { type } = await downloadCsv({}, 'text/csv; charset=UTF-8');
  expect(type).toBe('text/csv');
});
