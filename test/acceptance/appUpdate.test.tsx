import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setUpFakeServer } from '../fakeServer/fakeServer';
import { TOKENS } from '../fakeServer/fixtures';
import { startEndpointServer } from '../support/endpointServer';
import { renderApp, STORE_URL } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';
import { submitIdentity } from './accountSteps';
import {
  confirmAdvance,
  expectText,
  openTab,
  pressButton,
} from './advanceSteps';
import { fillRentBill, openNewBill } from './billSteps';

const UPDATE_TITLE = 'Atualize o Fôlego';
const server = setUpFakeServer();

beforeEach(() => {
  server.refusal = { status: 426, code: 'APP_UPDATE_REQUIRED' };
});

function launchWithRefusedEndpoint(endpointName) {
  server.endpointModes[endpointName] = 'refusing';
  return renderApp(server, { tokens: TOKENS });
}

async function installUpdate(app) {
  await expectText(UPDATE_TITLE);
  server.endpointModes = {};
  await app.restartApp();
}

test('a 426 while signed out shows the update screen', async () => {
  server.mode = 'refusing';
  await renderApp(server);

  await submitIdentity({ cpf: '12345678909', phone: '11990000001' });

  await expectText(UPDATE_TITLE);
});

test('a 426 while locked replaces the lock screen', async () => {
  server.mode = 'refusing';
  await renderApp(server, {
    tokens: TOKENS,
    authenticationResult: 'cancelled',
  });

  expect(await screen.findByText(UPDATE_TITLE)).toBeVisible();
  expect(screen.queryByText('App bloqueado')).toBeNull();
});

test('a 426 to the token refresh keeps the stored tokens', async () => {
  const refusingServer = await startEndpointServer(({ name }, response) =>
    name === 'refreshTokens'
      ? response.status(426).json({ code: 'APP_UPDATE_REQUIRED', message: '' })
      : response.status(401).json({ code: 'UNAUTHENTICATED', message: '' })
  );
  try {
    const { device } = await renderApp(refusingServer, { tokens: TOKENS });
    await expectText(UPDATE_TITLE);

    expect(await device.services.tokenStore.readTokens()).toEqual(TOKENS);
  } finally {
    await refusingServer.stop();
  }
});

test('a bill whose save got a 426 is sent after the update', async () => {
  const app = await launchWithRefusedEndpoint('createBill');
  await openTab('Contas');
  await openNewBill();
  await fillRentBill(app);
  await pressButton('Salvar');
  await expectText(UPDATE_TITLE);
  server.requests = [];

  await installUpdate(app);

  const { body } = await waitUntil(() => server.getRequests('createBill')[0]);
  expect(body).toMatchObject({ payee: 'Aluguel', amountCents: 95000 });
});

test('an unacknowledged advance whose poll got a 426 shows its outcome after the update', async () => {
  server.endpointModes.createAdvance = 'unreachable';
  const app = await launchWithRefusedEndpoint('getAdvance');
  await app.waitForPersistedQuery('account');
  await confirmAdvance();

  await installUpdate(app);

  await expectText('Pix enviado');
  expect(server.getRequests('createAdvance')).toHaveLength(1);
});

test('the update button opens storeUrl', async () => {
  await launchWithRefusedEndpoint('getHome');

  await pressButton('Atualizar na loja');

  expect(Linking.openURL).toHaveBeenLastCalledWith(STORE_URL);
});

test('a storeUrl that cannot be opened shows where to find the update', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await launchWithRefusedEndpoint('getHome');

  await pressButton('Atualizar na loja');

  await expectText(/Procure Fôlego na loja/);
});

test('a retry once the version is accepted opens the session locked', async () => {
  const app = await launchWithRefusedEndpoint('getHome');
  await expectText(UPDATE_TITLE);
  server.endpointModes = {};
  app.device.authenticationResult = 'cancelled';

  await pressButton('Tentar de novo');

  await expectText('App bloqueado');
});
