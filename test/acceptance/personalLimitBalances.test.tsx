import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import {
  expectRows,
  expectText,
  openBalance,
  pressButton,
  typeAmount,
} from './advanceSteps';
import { createEmployeeWithLimits } from './personalLimitSteps';

const server = setUpTestServer();

async function launchWithLimits(...limits) {
  const { tokens } = await createEmployeeWithLimits(server, ...limits);
  await renderApp(server, { tokens });
}

test.each([/Salário disponível/, /13º salário/])(
  'the card %p shows a lower limit and names it as the cause',
  async (name) => {
    await launchWithLimits(30_000);

    expect(await screen.findByRole('button', { name })).toHaveTextContent(
      /R\$ 300,00.*Pelo seu limite mensal/
    );
  }
);

test('the calculation has a line for the limit, with what was advanced this month', async () => {
  const employee = await createEmployeeWithLimits(server, 30_000);
  await employee.drawAdvance({ type: 'thirteenth', amountCents: 20_000 });
  await openBalance(server, employee, /Salário disponível/);

  await expectRows(
    'Acima do seu limite mensal: − R$ 400,00',
    'Disponível: R$ 100,00'
  );
  await expectText(
    'Você escolheu antecipar até R$ 300,00 por mês, e antecipou R$ 200,00 neste mês.'
  );
});

test('the calculation of a paused salary gives the balance for bills', async () => {
  await openBalance(
    server,
    await createEmployeeWithLimits(server, 0),
    /Salário disponível/
  );

  await expectText('Para pagar contas, o disponível é R$ 500,00.');
});

test('an amount above the limit is refused with the limit as the cause', async () => {
  await launchWithLimits(30_000);
  await pressButton('Antecipar salário');
  await typeAmount('400');

  await expectText(
    'O valor passa do que resta do seu limite mensal (R$ 300,00)'
  );
  expect(screen.getByRole('button', { name: 'Continuar' })).toBeDisabled();
});

test('a limit below the minimum advance is named on the empty form', async () => {
  await launchWithLimits(1000);
  await pressButton('Antecipar salário');

  await expectText(
    'O que resta do seu limite mensal não chega ao mínimo de R$ 20,00'
  );
});

test('a reached limit says when it renews', async () => {
  const employee = await createEmployeeWithLimits(server, 20_000);
  await employee.drawAdvance({ amountCents: 20_000 });
  await renderApp(server, { tokens: employee.tokens });

  await expectText(
    'Suas antecipações de setembro chegaram ao limite de R$ 200,00 que você escolheu. Ele renova em 01/10.'
  );
});

test('a pause with a pending increase says when the increase applies', async () => {
  await launchWithLimits(0, null);

  await expectText(
    /^Você pausou suas antecipações em Meu limite\. O aumento que você pediu começa a valer em 1[23]\/09\/2027/
  );
});

test('a paused 13th announces no increase', async () => {
  await openBalance(
    server,
    await createEmployeeWithLimits(server, 0),
    /13º salário/
  );
  await screen.findByText('8 de 12 meses contam');

  expect(screen.queryByText(/R\$ 150,00/)).toBeNull();
});

test('a paused request leads to the limit', async () => {
  await launchWithLimits(0);
  await pressButton('Antecipar salário');
  await pressButton('Ver meu limite');

  await expectText('Suas antecipações estão pausadas.');
});
