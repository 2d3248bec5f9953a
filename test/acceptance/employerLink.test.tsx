import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createAccount,
  createEmployee,
  generateIdentity,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressLink, WELCOME_HEADLINE } from './accountSteps';
import {
  expectRows,
  expectText,
  launchAsNewEmployee,
  openTab,
  pressButton,
  pullToRefresh,
} from './advanceSteps';

const NOT_PARTNER_TITLE = 'Sua empresa ainda não é parceira';

const server = setUpTestServer();

async function launchWithoutEmployer(appOptions, identity) {
  const account = await createAccount(server, identity);
  await renderApp(server, { tokens: account.tokens, ...appOptions });
  return account;
}

/** Puts `cpf` and `phone` on the payroll of Padaria Aurora, with a salary balance of R$ 250,00. */
function addBakeryEmployment({ cpf, phone }) {
  return createEmployee(server, {
    agreement: { employerName: 'Padaria Aurora' },
    employment: { cpf, phone, netMonthlySalaryCents: 150000 },
    isLinked: false,
  });
}

async function selectBakery() {
  fireEvent.press(await screen.findByRole('radio', { name: /Padaria Aurora/ }));
}

describe('with no partner employer', () => {
  test('an English device shows "Your employer is not a partner yet"', async () => {
    await launchWithoutEmployer({ locale: 'en' });
    await expectText('Your employer is not a partner yet');
  });

  test('the phone to check with HR is shown', async () => {
    await launchWithoutEmployer(
      {},
      { ...generateIdentity(), phone: '+5511987654321' }
    );

    await expectText(/Confira com o RH/);
    await expectRows('Celular: (11) 98765-4321');
  });

  test('Guidance opens without the tabs that need an employer', async () => {
    await launchWithoutEmployer();
    await expectText(NOT_PARTNER_TITLE);

    await pressButton('Ver as dicas');

    await expectText('Como anda o seu dinheiro?');
    expect(screen.queryByLabelText(/^(Início|Contas|Extrato)$/)).toBeNull();
  });

  test('Profile leads back to Employer Link', async () => {
    await launchWithoutEmployer();
    await pressButton('Ver as dicas');
    await openTab('Perfil');

    await pressButton(/Vincular minha empresa/);

    await expectText(NOT_PARTNER_TITLE);
  });

  test('returning from Profile finds an employment that payroll added', async () => {
    const account = await launchWithoutEmployer();
    await pressButton('Ver as dicas');
    await openTab('Perfil');
    await addBakeryEmployment(account);

    await pressButton(/Vincular minha empresa/);

    await expectText('Padaria Aurora');
  });

  test('checking again finds an employment that payroll added', async () => {
    const account = await launchWithoutEmployer();
    await expectText(NOT_PARTNER_TITLE);
    await addBakeryEmployment(account);

    await pressLink('Buscar de novo');

    await expectText('Padaria Aurora');
  });

  test('the user can sign out', async () => {
    await launchWithoutEmployer();
    await pressLink('Sair do Fôlego');
    await pressButton('Sair');
    await expectText(WELCOME_HEADLINE);
  });

  test('the user can delete the account', async () => {
    await launchWithoutEmployer();

    await pressLink('Excluir meu cadastro');
    await pressButton('Excluir meu cadastro');
    await pressButton('Excluir de vez');

    await expectText('Seu cadastro foi excluído.');
  });
});

describe('with two matches', () => {
  beforeEach(async () => {
    const employee = await createEmployee(server, { isLinked: false });
    await addBakeryEmployment(employee);
    await renderApp(server, { tokens: employee.tokens });
  });

  test('neither is preselected', async () => {
    expect(
      await screen.findByRole('button', { name: 'Confirmar empresa' })
    ).toBeDisabled();
  });

  test('the chosen one is linked', async () => {
    await selectBakery();
    await pressButton('Confirmar empresa');

    await expectText('R$ 250,00');
  });
});

test('after a link request fails, a second press succeeds', async () => {
  const { app } = await launchAsNewEmployee(server, { isLinked: false });
  app.network.dropNextRequest('linkEmployment');
  await pressButton('Confirmar empresa');
  await expectText(/Não foi possível conectar/);

  await pressButton('Confirmar empresa');

  await expectText('Olá, Ana');
});

test("switching employment never shows the previous employment's balance", async () => {
  const { app, employee } = await launchAsNewEmployee(server);
  await addBakeryEmployment(employee);
  await expectText('R$ 500,00');
  await openTab('Perfil');
  await pressLink('Trocar de empresa');
  await selectBakery();
  const releaseHome = app.network.holdNextResponse('getHome');

  await pressButton('Usar esta empresa');

  await screen.findByLabelText('Início');
  expect(
    screen.queryByText('R$ 500,00', { includeHiddenElements: true })
  ).toBeNull();
  releaseHome();
  await expectText('R$ 250,00');
});

describe('on Home after a termination', () => {
  const createTerminatedEmployee = () =>
    createEmployee(server, { employment: { status: 'terminated' } });

  test("another partner's active employment is offered", async () => {
    const employee = await createTerminatedEmployee();
    await addBakeryEmployment(employee);
    await renderApp(server, { tokens: employee.tokens });

    await pressButton('Usar o contrato ativo');

    await expectText('R$ 250,00');
  });

  test('the offer is withdrawn once that employment has ended too', async () => {
    const employee = await createTerminatedEmployee();
    const bakeryEmployee = await addBakeryEmployment(employee);
    await renderApp(server, { tokens: employee.tokens });
    await expectText('Você tem um contrato ativo');
    await bakeryEmployee.updateEmployment({ status: 'terminated' });

    await pullToRefresh();

    await waitFor(() =>
      expect(screen.queryByText('Você tem um contrato ativo')).toBeNull()
    );
  });

  test('a rehire is offered after a refresh', async () => {
    const { cpf, phone, employer, tokens } = await createTerminatedEmployee();
    await renderApp(server, { tokens });
    await expectText('Olá, Ana');
    await createEmployee(server, {
      employer,
      employment: { cpf, phone, admissionDate: '2027-09-06' },
      isLinked: false,
    });

    await pullToRefresh();

    await expectText('Você tem um contrato ativo');
  });
});
