import { createEmployee } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

async function downloadCsv(employment) {
  const employee = await createEmployee(server, {
    employment: { netMonthlySalaryCents: 900000, ...employment },
  });
  await employee.drawAdvance({ amountCents: 123456 });
  await employee.employer.openRun('run', { kind: 'monthly', month: '2027-09' });
  return employee.employer.http.get('/payroll-runs/run').accept('text/csv');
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
