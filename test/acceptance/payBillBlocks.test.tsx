import { screen } from '@testing-library/react-native';
import { createBill, LINE_143 } from '../support/billFactories';
import { createAccount, createEmployee } from '../support/factories';
import { requireSuccess } from '../support/httpClient';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { expectText, pressButton } from './advanceSteps';
import { queryConfirmButton } from './payBillSteps';

const server = setUpTestServer();
let employee;

beforeEach(async () => {
  employee = await createEmployee(server);
  await createBill(employee, { boletoLine: LINE_143 });
});

async function openPayBill({ tokens }) {
  await renderApp(server, { tokens });
  await pressButton(/Energia/);
  await screen.findByRole('button', { name: 'Editar conta' });
}

async function expectBlockedPayment(reasonText) {
  await expectText(reasonText);
  expect(queryConfirmButton()).toBeNull();
}

test('a suspended employment blocks the payment', async () => {
  await employee.updateEmployment({ status: 'suspended' });
  await openPayBill(employee);
  await expectBlockedPayment('Benefícios pausados pela sua empresa');
});

test('a phone that payroll has just changed blocks the payment', async () => {
  const { cpf, employmentId } = employee;
  const phone = '+5521987654321';
  await employee.updateEmployment({ phone });
  const account = await createAccount(server, { cpf, phone });
  await requireSuccess(account.http.post('/employment/link', { employmentId }));
  await openPayBill(account);
  await expectBlockedPayment('Bloqueio de segurança');
});

test("on 15 October, September's unclosed payroll blocks the payment", async () => {
  server.clock.setTime('2027-10-15T12:00:00Z');
  await employee.employer.reportNoChanges();
  await openPayBill(employee);
  await expectBlockedPayment(/^A folha de setembro ainda não fechou/);
});

test('8 days with no payroll batch block the payment', async () => {
  server.clock.setTime('2027-09-18T13:00:00Z');
  await openPayBill(employee);
  await expectBlockedPayment('Dados da folha atrasados');
});

test('a net salary sent in the wrong unit blocks the payment', async () => {
  await employee.updateEmployment({ netMonthlySalaryCents: 30000000 });
  await openPayBill(employee);
  await expectBlockedPayment('Salário a conferir');
});

test('the cutoff day of advances leaves the payment enabled', async () => {
  await employee.employer.updateAgreement({ payrollCutoffDay: 5 });
  await openPayBill(employee);
  expect(queryConfirmButton()).toBeEnabled();
});
