import { screen } from '@testing-library/react-native';
import { createAuthClient } from '../support/authClient';
import { requireSuccess } from '../support/httpClient';
import { setUpTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import {
  CODE_LABEL,
  fillField,
  launchAfterPasswordSignIn,
  launchAtProfile,
  readSmsCode,
} from './accountSteps';
import { expectRows, expectText, pressButton } from './advanceSteps';

const DELETED_TEXT = 'Seu cadastro foi excluído.';
const UNCONFIRMED_TEXT =
  /^A exclusão não foi confirmada\. Não foi possível conectar/;

const server = setUpTestServer();

async function openDeletionScreen() {
  await pressButton('Excluir meu cadastro');
  await expectText('O que é apagado');
}

async function confirmDeletion() {
  await openDeletionScreen();
  await pressButton('Excluir meu cadastro');
  await pressButton('Excluir de vez');
}

test('a deletion ends the session on the server and on the device', async () => {
  const { app, employee } = await launchAtProfile(server);

  await confirmDeletion();

  await expectText(DELETED_TEXT);
  expect((await employee.http.get('/account')).status).toBe(401);
  expect(app.storage.size).toBe(0);
});

test('the confirmation names an advance made after Profile loaded', async () => {
  const { employee } = await launchAtProfile(server);
  await expectText('Ana Souza');
  await employee.drawAdvance();

  await openDeletionScreen();
  await pressButton('Excluir meu cadastro');

  await expectText('Você continua devendo R$ 200,00.');
});

test('an advance in progress is listed apart from the amount owed', async () => {
  const { employee } = await launchAtProfile(server);
  await employee.drawAdvance();
  server.paymentGateway.mode = 'unreachable';
  await requireSuccess(employee.requestAdvance({ amountCents: 5000 }));

  await openDeletionScreen();

  await expectRows('Você ainda deve: R$ 200,00', 'Em processamento: R$ 50,00');
});

test('after a password sign-in, the deletion follows the SMS code', async () => {
  const { employee } = await launchAfterPasswordSignIn(server);
  await confirmDeletion();

  await fillField(CODE_LABEL, await readSmsCode(server, employee.phone));

  await expectText(DELETED_TEXT);
});

test('a deletion whose response is lost is reported', async () => {
  const { app } = await launchAtProfile(server);
  app.network.dropNextResponse('deleteAccount');

  await confirmDeletion();

  await expectText(DELETED_TEXT);
});

test('a deletion during which the app was closed is reported at the next launch', async () => {
  const { app, employee } = await launchAtProfile(server);
  app.network.holdNextResponse('deleteAccount');
  await confirmDeletion();
  await waitUntil(
    async () => (await employee.http.get('/account')).unauthorized
  );

  await app.restartApp();

  await expectText(DELETED_TEXT);
});

describe('after a deletion request that never arrived', () => {
  let context;

  beforeEach(async () => {
    context = await launchAtProfile(server);
    context.app.network.dropNextRequest('deleteAccount');
    await confirmDeletion();
    await expectText(UNCONFIRMED_TEXT);
  });

  test('a second press deletes the account', async () => {
    await pressButton('Excluir de vez');

    await expectText(DELETED_TEXT);
  });

  test('a session that ends for another reason reports no deletion', async () => {
    await createAuthClient(server).signInBySms(context.employee);

    await context.app.restartApp();

    await expectText(/Seu cadastro foi aberto em outro celular/);
    expect(screen.queryByText(DELETED_TEXT)).toBeNull();
  });
});
