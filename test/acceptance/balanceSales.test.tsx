import { screen } from '@testing-library/react-native';
import { createEmployee } from '../support/factories';
import { setUpTestServer } from '../support/testServer';
import {
  expectRows,
  expectText,
  openBalance,
  pullToRefresh,
  waitForIdleQueries,
} from './advanceSteps';

const server = setUpTestServer();

const createSalesperson = () =>
  createEmployee(server, { agreement: { payDayOfMonth: 5 } });
const openSales = (employee) => openBalance(server, employee, /^Comissões$/);

test('sales of each status are listed under their payroll, earliest first', async () => {
  const employee = await createSalesperson();
  await employee.reportCommission(80_000, { saleDate: '2027-09-02' });
  await employee.reportCommission(9000, {
    saleDate: '2027-09-05',
    status: 'cancelled',
  });
  await employee.reportCommission(25_000, {
    saleDate: '2027-09-08',
    status: 'pending',
    payrollMonth: '2027-10',
  });
  await openSales(employee);

  const texts = await screen.findAllByText(
    /^(Folha de|Venda de|Conta no|Não será|Falta a)/
  );
  expect(texts.map(({ props }) => props.children)).toEqual([
    'Folha de setembro',
    ...['Venda de 05/09', 'Não será paga'],
    ...['Venda de 02/09', 'Conta no saldo'],
    'Folha de outubro',
    ...['Venda de 08/09', 'Falta a empresa confirmar'],
  ]);
});

test('on 1 October, an unclosed September keeps its sales and its advance', async () => {
  const employee = await createSalesperson();
  await employee.reportCommission(80_000);
  await employee.drawAdvance({ type: 'commission', amountCents: 40_000 });
  server.clock.setTime('2027-10-01T12:00:00-03:00');
  await employee.reportCommission(200_000);
  await openSales(employee);

  await expectText('Venda de 10/09');
  await expectText(
    'Essa folha está em fechamento. As vendas dela não podem mais ser antecipadas.'
  );
  await expectText(
    'R$ 400,00 serão descontados na folha de setembro (em 05/10).'
  );
  await expectRows('Disponível: R$ 1.000,00');
});

test('a sale that is pending when its payroll closes stays listed, with the reason', async () => {
  const employee = await createSalesperson();
  await employee.reportCommission(25_000, { status: 'pending' });
  await employee.employer.completeRun({ kind: 'monthly', month: '2027-09' });
  server.clock.setTime('2027-10-10T12:00:00-03:00');
  await employee.reportFullAttendance();
  await openSales(employee);

  await expectText('Venda de 10/09');
  await expectText(/^Essa folha já fechou/);
});

test('a sale for a payroll over three months ahead shows its year and does not count', async () => {
  const employee = await createSalesperson();
  await employee.reportCommission(80_000, { payrollMonth: '2028-09' });
  await openSales(employee);

  await expectText('Folha de setembro de 2028');
  await expectText(/só contam quando faltarem até 3 meses/);
  await expectText('Não conta no saldo');
});

test.each([{ status: 'cancelled' }, { payrollMonth: '2027-09' }])(
  'after a sale changes to %j, its advance keeps the original payroll',
  async (changes) => {
    const employee = await createSalesperson();
    const sale = await employee.reportCommission(200_000, {
      payrollMonth: '2027-10',
    });
    await employee.drawAdvance({ type: 'commission', amountCents: 100_000 });
    await employee.reportCommission(200_000, { ...sale, ...changes });
    await openSales(employee);

    await expectText(
      'R$ 1.000,00 serão descontados na folha de outubro (em 05/11).'
    );
  }
);

test('a refetch of Home also refetches the sales', async () => {
  const employee = await createSalesperson();
  await openSales(employee);
  await screen.findByText(/^Suas vendas aparecem aqui/);
  await employee.reportCommission(80_000);
  await pullToRefresh();

  await expectRows('Disponível: R$ 400,00');
  await expectText('Venda de 10/09');
});

test('a failed refetch of the sales says that the list may differ from the balance', async () => {
  const app = await openSales(await createSalesperson());
  await screen.findByText(/^Suas vendas aparecem aqui/);
  await waitForIdleQueries();
  app.network.dropNextRequest('getCommissions');
  app.network.dropNextRequest('getCommissions');
  await pullToRefresh();

  await expectText('Esta lista pode estar diferente do saldo acima.');
});
