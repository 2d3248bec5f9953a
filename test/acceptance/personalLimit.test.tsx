import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { fillField, pressLink } from './accountSteps';
import {
  expectRows,
  expectText,
  goBack,
  pressButton,
  pullToRefresh,
  waitForIdleQueries,
} from './advanceSteps';
import { createEmployeeWithLimits } from './personalLimitSteps';

const LIMIT_LABEL = 'Quanto você quer poder antecipar por mês?';

const server = setUpTestServer();

/** Opens the screen from the terms of an advance request. */
async function openLimit(...savedLimits) {
  const employee = await createEmployeeWithLimits(server, ...savedLimits);
  const app = await renderApp(server, { tokens: employee.tokens });
  await pressButton('Antecipar salário');
  await pressLink('Meu limite');
  return { app, employee, field: await screen.findByLabelText(LIMIT_LABEL) };
}

async function saveLimit(text) {
  await fillField(LIMIT_LABEL, text);
  await pressButton('Salvar limite');
}

const getSaveButton = () =>
  screen.getByRole('button', { name: 'Salvar limite' });
const getStoredLimit = async (employee) =>
  (await employee.getHome()).personalLimit;

test('the form opens with the current limit and nothing to save', async () => {
  const { field } = await openLimit(30_000);

  expect(field).toHaveDisplayValue('R$ 300,00');
  expect(getSaveButton()).toBeDisabled();
});

test.each([
  ['300', 30_000],
  ['300,5', 30_050],
  ['1.200', 120_000],
  [' R$\u00a01.234,56\n', 123_456],
])('the text %j is saved as %i cents', async (text, expectedCents) => {
  const { employee } = await openLimit();
  await saveLimit(text);
  await screen.findByText(/^Pronto/);

  expect(await getStoredLimit(employee)).toEqual({
    monthlyLimitCents: expectedCents,
    pendingIncrease: null,
  });
});

test.each([
  ['1,234', 'Use vírgula só para os centavos, como em 1.234,56'],
  ['10.000.000,01', 'O limite pode ser de até R$ 10.000.000,00'],
  ['', 'Digite um valor ou escolha uma opção abaixo.'],
])('the text %j is refused with %j', async (text, expectedText) => {
  await openLimit(30_000);
  await fillField(LIMIT_LABEL, text);

  await expectText(expectedText);
  expect(getSaveButton()).toBeDisabled();
});

test.each([
  ['300', 'R$ 100,00'],
  ['150', 'R$ 0,00'],
])(
  'with R$ 200,00 advanced, a typed limit of %s leaves %s',
  async (text, expectedAmount) => {
    const { employee } = await openLimit();
    await employee.drawAdvance({ amountCents: 20_000 });
    await pullToRefresh();
    await fillField(LIMIT_LABEL, text);

    await expectRows(
      'Já antecipado: R$ 200,00',
      `Ainda caberia: ${expectedAmount}`
    );
  }
);

test('a lower limit applies to the open request before Home is refetched', async () => {
  const { app } = await openLimit();
  await waitForIdleQueries();
  app.network.holdNextResponse('getHome');
  await saveLimit('100');
  await screen.findByText('Pronto. Seu limite é de R$ 100,00 por mês.');
  await goBack();

  await expectRows('Disponível: R$ 100,00', 'Seu limite mensal: R$ 100,00');
});

test('"Pausar" saves a limit of 0', async () => {
  const { employee } = await openLimit();
  await pressButton('Pausar');
  await pressButton('Salvar limite');

  await expectText('Pronto. Suas antecipações estão pausadas.');
  expect(await getStoredLimit(employee)).toMatchObject({
    monthlyLimitCents: 0,
  });
});

test('before a higher limit is saved, the form says that it takes 48 hours', async () => {
  await openLimit(30_000);
  await fillField(LIMIT_LABEL, '800');

  await expectText('Só vale 48 horas depois de salvar.');
});

test('a higher limit is shown as pending, with its time, beside the current one', async () => {
  const { field } = await openLimit(30_000);
  await saveLimit('800');

  await expectText('Pronto. O aumento foi agendado.');
  await expectText(
    /^Seu limite passa para R\$ 800,00 em 1[23]\/09\/2027, \d\d:\d\d\.$/
  );
  expect(field).toHaveDisplayValue('R$ 300,00');
});

test('"Sem limite" is shown as a pending removal', async () => {
  await openLimit(30_000);
  await pressButton('Sem limite');
  await pressButton('Salvar limite');

  await expectText(/^Seu limite deixa de valer em 1[23]\/09\/2027/);
});

test('cancelling a pending increase keeps the current limit', async () => {
  const { employee } = await openLimit(30_000, 80_000);
  await pressLink('Desistir do aumento');

  await expectText('Pronto. Seu limite é de R$ 300,00 por mês.');
  expect(await getStoredLimit(employee)).toEqual({
    monthlyLimitCents: 30_000,
    pendingIncrease: null,
  });
});

test('with an increase pending, the form says that a lower limit replaces it', async () => {
  await openLimit(30_000, 80_000);
  await fillField(LIMIT_LABEL, '200');

  await expectText('Vale assim que você salvar. Substitui o aumento agendado.');
});

test('a save whose responses are lost is reported as saved once Home shows it', async () => {
  const { app } = await openLimit();
  app.network.dropNextResponse('setAdvanceLimit');
  app.network.dropNextResponse('setAdvanceLimit');
  await saveLimit('300');

  await expectText('Pronto. Seu limite é de R$ 300,00 por mês.');
  expect(screen.queryByText(/^Não deu para confirmar/)).toBeNull();
});

test('a save that never arrives is reported as unconfirmed', async () => {
  const { app } = await openLimit();
  app.network.dropNextRequest('setAdvanceLimit');
  app.network.dropNextRequest('setAdvanceLimit');
  await saveLimit('300');

  await expectText(/^Não deu para confirmar se a mudança foi salva/);
});

test('an unconfirmed save can be repeated without typing again', async () => {
  const { app } = await openLimit();
  app.network.dropNextRequest('setAdvanceLimit');
  app.network.dropNextRequest('setAdvanceLimit');
  await saveLimit('300');
  await screen.findByText(/^Não deu para confirmar/);
  await pressButton('Salvar limite');

  await expectText('Pronto. Seu limite é de R$ 300,00 por mês.');
});

test('offline, a changed limit cannot be saved', async () => {
  const { app } = await openLimit();
  await pressButton('Pausar');
  await app.setOnline(false);

  await expectText(/Conecte-se para mudar seu limite/);
  expect(getSaveButton()).toBeDisabled();
});

test('leaving with an unsaved limit asks for confirmation', async () => {
  await openLimit();
  await pressButton('Pausar');
  await goBack();

  await expectText('O limite que você escolheu só vale depois de salvo.');
});
