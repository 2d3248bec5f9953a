import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createHttpClient } from '../support/httpClient';
import { setUpTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import {
  buildCredentials,
  CODE_LABEL,
  fillField,
  launchAfterPasswordSignIn,
  launchAtProfile,
  launchWithReminders,
  readSmsCode,
} from './accountSteps';
import {
  expectRows,
  expectText,
  launchAsNewEmployee,
  openTab,
  pressButton,
} from './advanceSteps';

const server = setUpTestServer();

async function submitCredentials({ email, password }) {
  await pressButton(/E-mail e senha/);
  await fillField('E-mail', email);
  await fillField('Nova senha', password);
  await pressButton('Salvar');
}

async function getLoginStatus(credentials) {
  const { status } = await createHttpClient(server.url).post(
    '/auth/login',
    credentials
  );
  return status;
}

function findReminderSwitch() {
  return screen.findByRole('switch', { name: 'Vencimento de contas' });
}

test('personal data and masked destinations are shown', async () => {
  await launchAtProfile(server, {
    employment: { cpf: '12345678909', phone: '+5511987654321' },
  });

  await expectText('Ana Souza');
  await expectRows('CPF: 123.456.789-09', 'Celular: (11) 98765-4321');
  await expectText('CPF •••.456.789-••');
});

test('the employer is shown with its fee and only its enabled benefits', async () => {
  await launchAtProfile(server, {
    agreement: { benefits: ['thirteenth'], feePerAdvanceCents: 790 },
  });

  await expectText('Antecipação do 13º');
  await expectRows('Tarifa por antecipação: R$ 7,90');
  expect(screen.queryByText('Antecipação de salário')).toBeNull();
});

test.each([
  [25, 'Dia 25'],
  [31, 'Último dia do mês'],
  [5, 'Dia 5 do mês seguinte'],
  [null, 'Até o 5º dia útil do mês seguinte'],
])(
  'with cutoff day 25, payDayOfMonth %s is shown as "%s"',
  async (payDayOfMonth, expectedText) => {
    await launchAtProfile(server, { agreement: { payDayOfMonth } });

    await expectRows(`Pagamento e descontos: ${expectedText}`);
  }
);

test.each([
  [['thirteenth'], 1],
  [['billPay'], 0],
])(
  'the benefits %j give %i "Meu limite" rows',
  async (benefits, expectedCount) => {
    await launchAtProfile(server, { agreement: { benefits } });

    await expectText('Ana Souza');
    expect(
      screen.queryAllByRole('button', { name: /Meu limite/ })
    ).toHaveLength(expectedCount);
  }
);

test('an employee with no destination is told how to register one', async () => {
  await launchAtProfile(server, {
    employment: { pixKey: null, bankAccount: null },
  });
  await expectText(/^Nenhuma conta ou chave Pix cadastrada/);
});

test('an employee with no Pix key can register the CPF', async () => {
  await launchAtProfile(server, {
    employment: { cpf: '00123456797', pixKey: undefined },
  });
  await pressButton('Usar meu CPF como Pix');
  await expectText('CPF •••.234.567-••');
});

test('the five kinds of data are listed', async () => {
  await launchAtProfile(server);

  await pressButton('Dados que guardamos');

  for (const kind of [
    'Financeiros',
    'Contato',
    'Identificação',
    'Uso',
    'Diagnóstico',
  ]) {
    await expectText(kind);
  }
});

test('a failed refresh is reported above the cached data', async () => {
  const { app } = await launchAsNewEmployee(server);
  await expectText('Olá, Ana');
  app.network.dropNextRequest('getAccount');
  app.network.dropNextRequest('getAccount');
  await openTab('Perfil');
  await expectText('Não deu para atualizar');
  await expectText('Ana Souza');
});

describe('notification toggles', () => {
  test('turning bill reminders off cancels the scheduled ones', async () => {
    const { app } = await launchWithReminders(server);
    await openTab('Perfil');

    fireEvent.press(await findReminderSwitch());

    await waitFor(() => expect(app.device.notifications.scheduled).toEqual([]));
    expect(await findReminderSwitch()).not.toBeChecked();
  });

  test('a toggle leaves the other setting as another phone changed it', async () => {
    const { employee } = await launchAtProfile(server);
    const reminderSwitch = await findReminderSwitch();
    await employee.http.put('/account/notifications', {
      paymentUpdates: false,
    });

    fireEvent.press(reminderSwitch);

    await waitFor(async () =>
      expect((await employee.http.get('/account')).body.notifications).toEqual({
        billReminders: false,
        paymentUpdates: false,
      })
    );
  });

  test('a failed request restores the toggle, with the reason', async () => {
    const { app } = await launchAtProfile(server);
    app.network.dropNextRequest('setNotificationSettings');

    fireEvent.press(await findReminderSwitch());

    await expectText(/Não foi possível conectar/);
    expect(await findReminderSwitch()).toBeChecked();
  });
});

describe('e-mail and password', () => {
  test('after an SMS sign-in they are saved and can sign in', async () => {
    const { employee } = await launchAtProfile(server);
    const credentials = buildCredentials(employee);

    await submitCredentials(credentials);
    await pressButton('Voltar ao perfil');

    await expectText(credentials.email);
    expect(await getLoginStatus(credentials)).toBe(200);
  });

  test('a 7-character password gets an inline error', async () => {
    await launchAtProfile(server);
    await submitCredentials({ email: 'ana@example.com', password: '1234567' });
    await expectText('A senha precisa ter pelo menos 8 caracteres.');
  });

  test('after a password sign-in they are saved once an SMS code is confirmed', async () => {
    const { employee } = await launchAfterPasswordSignIn(server);
    const credentials = buildCredentials(employee);

    await submitCredentials(credentials);
    await fillField(CODE_LABEL, await readSmsCode(server, employee.phone));

    await expectText('E-mail e senha salvos');
    expect(await getLoginStatus(credentials)).toBe(200);
  });

  test('a lost response to the SMS code is recovered by a second press', async () => {
    const { app, employee } = await launchAfterPasswordSignIn(server);
    app.network.dropNextResponse('stepUpSession');
    await submitCredentials(buildCredentials(employee));
    await fillField(CODE_LABEL, await readSmsCode(server, employee.phone));
    await expectText(/Não foi possível conectar/);

    await pressButton('Confirmar código');

    await expectText('E-mail e senha salvos');
  });

  describe('while the response to an accepted SMS code is pending', () => {
    let app;
    let releaseResponse;

    beforeEach(async () => {
      const context = await launchAfterPasswordSignIn(server);
      const { employee } = context;
      app = context.app;
      releaseResponse = app.network.holdNextResponse('stepUpSession');
      await submitCredentials(buildCredentials(employee));
      await fillField(CODE_LABEL, await readSmsCode(server, employee.phone));
      // The step-up revokes the account's other session.
      await waitUntil(
        async () => (await employee.http.get('/account')).unauthorized
      );
    });

    test('a restart keeps the session', async () => {
      await app.restartApp();
      await openTab('Perfil');

      await submitCredentials({
        email: 'ana@example.com',
        password: 'uma senha longa',
      });

      await expectText('E-mail e senha salvos');
    });

    test('cancelling does not resume the save', async () => {
      await pressButton('Cancelar');
      releaseResponse();
      // The refetch that this causes is sent after the released response has arrived.
      await app.setAppState('background');
      const requestCount = app.network.getRequests('getAccount').length;
      await app.setAppState('active');
      await waitUntil(
        () => app.network.getRequests('getAccount').length > requestCount
      );

      expect(screen.getByRole('button', { name: 'Salvar' })).not.toBeBusy();
      expect(app.network.getRequests('setCredentials')).toHaveLength(1);
    });
  });
});
