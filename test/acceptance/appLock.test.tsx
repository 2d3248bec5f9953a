import { screen } from '@testing-library/react-native';
import { advanceTime, enableFakeTimers } from '../support/fakeTimers';
import { setUpTestServer } from '../support/testServer';
import { fillField, pressLink, WELCOME_HEADLINE } from './accountSteps';
import {
  confirmAdvance,
  expectText,
  launchAsNewEmployee,
  openTab,
  pressButton,
} from './advanceSteps';

const server = setUpTestServer();

async function launchUnlocked() {
  enableFakeTimers();
  const { app } = await launchAsNewEmployee(server);
  await expectText('Olá, Ana');
  app.device.authenticationResult = 'cancelled';
  return app;
}

async function leaveInBackground(app, durationMs) {
  await app.setAppState('background');
  await advanceTime(durationMs);
  await app.setAppState('active');
}

async function unlockApp(app) {
  app.device.authenticationResult = 'success';
  await pressButton('Desbloquear');
}

test('a cold start with a cancelled prompt hides Home, also from screen readers', async () => {
  await launchAsNewEmployee(server, {}, { authenticationResult: 'cancelled' });

  const balance = await screen.findByText('R$ 500,00', {
    includeHiddenElements: true,
  });
  expect(balance).not.toBeVisible();
  expect(screen.queryByText('R$ 500,00')).toBeNull();
});

test('a prompt that never settles does not prevent a second one', async () => {
  const { app } = await launchAsNewEmployee(
    server,
    {},
    { authenticationResult: new Promise(() => {}) }
  );
  await expectText('App bloqueado');

  await unlockApp(app);

  await expectText('Olá, Ana');
});

test('4 minutes in the background do not lock the app', async () => {
  const app = await launchUnlocked();
  await leaveInBackground(app, 240_000);
  expect(screen.getByText('Olá, Ana')).toBeVisible();
});

test('5 minutes in the background lock the app', async () => {
  const app = await launchUnlocked();
  await leaveInBackground(app, 300_000);
  await expectText('App bloqueado');
});

test('locking opens the prompt once', async () => {
  const app = await launchUnlocked();
  app.device.authenticationPromptTitles = [];

  await leaveInBackground(app, 300_000);

  expect(app.device.authenticationPromptTitles).toEqual([
    'Desbloquear o Fôlego',
  ]);
});

test('5 minutes in the background during an unanswered confirmation lock the app with no second prompt', async () => {
  const app = await launchUnlocked();
  app.device.authenticationResult = new Promise(() => {});
  app.device.authenticationPromptTitles = [];
  await confirmAdvance();

  await leaveInBackground(app, 300_000);

  await expectText('App bloqueado');
  expect(app.device.authenticationPromptTitles).toHaveLength(1);
});

test('typed text is still there after unlocking', async () => {
  const app = await launchUnlocked();
  await openTab('Perfil');
  await pressButton(/E-mail e senha/);
  await fillField('E-mail', 'ana@exam');

  await leaveInBackground(app, 300_000);
  await unlockApp(app);

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('ana@exam');
});

describe('with an open modal', () => {
  async function lockWithOpenModal() {
    const app = await launchUnlocked();
    await openTab('Perfil');
    await pressButton('Sair do Fôlego');
    await leaveInBackground(app, 300_000);
    return app;
  }

  test('locking hides the modal', async () => {
    await lockWithOpenModal();
    expect(screen.queryByText('Sair neste celular?')).toBeNull();
  });

  test('unlocking shows the modal again', async () => {
    await unlockApp(await lockWithOpenModal());
    await expectText('Sair neste celular?');
  });
});

test.each([
  ['noScreenLock', /Crie uma senha nas configurações do celular/],
  ['lockedOut', /Muitas tentativas/],
  ['unavailable', /Não deu para pedir a biometria/],
])(
  'the prompt result %s is explained',
  async (authenticationResult, expectedText) => {
    await launchAsNewEmployee(server, {}, { authenticationResult });
    await expectText(expectedText);
  }
);

test('a phone with no screen lock can sign out', async () => {
  await launchAsNewEmployee(
    server,
    {},
    { authenticationResult: 'noScreenLock' }
  );

  await pressLink('Sair do Fôlego');
  await pressButton('Sair');

  await expectText(WELCOME_HEADLINE);
});
