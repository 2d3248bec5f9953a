import { act, fireEvent, screen } from '@testing-library/react-native';
import { AdvanceConfirmScreen } from '../../app/src/components/advance';
import { advanceSeconds, enableFakeTimers } from '../support/fakeTimers';
import { setUpTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import {
  confirmAdvance,
  countWithdrawals,
  expectText,
  launchAsNewEmployee,
  openConfirmation,
} from './advanceSteps';

const server = setUpTestServer();

function listIdempotencyKeys(app) {
  return app.network
    .getRequests('createAdvance')
    .map(({ headers }) => headers['idempotency-key']);
}

/** Neither the POST nor the first poll reaches the server. */
async function confirmUndeliveredAdvance() {
  const { app, employee } = await launchAsNewEmployee(server);
  app.network.dropNextRequest('createAdvance');
  app.network.dropNextRequest('getAdvance');
  await confirmAdvance('200');
  await screen.findByText('Não precisa pedir de novo');
  await waitUntil(() => app.network.getRequests('getAdvance').length);
  return { app, employee };
}

test('a double tap counts as one confirmation', async () => {
  const { app, employee } = await launchAsNewEmployee(server);
  await openConfirmation();
  const button = screen.getByRole('button', { name: 'Confirmar' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await expectText('Pix enviado');
  expect(
    app.device.authenticationPromptTitles.filter((title) =>
      title.includes('antecipação')
    )
  ).toHaveLength(1);
  expect(await countWithdrawals(employee)).toBe(1);
});

describe('back on Home while the POST of R$ 300,00 is in flight', () => {
  let releaseResponse;

  beforeEach(async () => {
    const { app } = await launchAsNewEmployee(server);
    releaseResponse = app.network.holdNextResponse('createAdvance');
    await confirmAdvance('300');
    await waitUntil(() => app.network.getRequests('createAdvance').length);
    const { navigation } = screen.UNSAFE_getByType(AdvanceConfirmScreen).props;
    await act(async () => navigation.popToTop());
  });

  test('a banner says that it is being sent', async () => {
    await expectText('Estamos enviando seu pedido de R$ 300,00.');
  });

  test('a second confirmation names the request that it waits for', async () => {
    await openConfirmation('50');

    await expectText(/Ainda estamos conferindo seu pedido de R\$ 300,00/);
  });

  test('its response does not replace a second confirmation', async () => {
    await openConfirmation('50');
    releaseResponse();
    await screen.findByText('Tudo certo: seu pedido de R$ 300,00 foi pago.');

    expect(screen.getByRole('button', { name: 'Confirmar' })).toBeEnabled();
  });
});

test('returning to a confirmation that was covered when its response arrived opens the receipt', async () => {
  const { app } = await launchAsNewEmployee(server);
  const releaseResponse = app.network.holdNextResponse('createAdvance');
  await confirmAdvance();
  const { navigation } = screen.UNSAFE_getByType(AdvanceConfirmScreen).props;
  await act(async () => navigation.navigate('Privacy'));
  releaseResponse();
  await waitUntil(() => app.network.getRequests('getAdvance').length);
  await act(async () =>
    navigation.popTo('AdvanceConfirm', {}, { merge: true })
  );

  await expectText('Pix enviado');
});

test('a lost response ends in one receipt with no second POST', async () => {
  const { app, employee } = await launchAsNewEmployee(server);
  app.network.dropNextResponse('createAdvance');
  await confirmAdvance();

  await expectText('Pix enviado');
  expect(listIdempotencyKeys(app)).toHaveLength(1);
  expect(await countWithdrawals(employee)).toBe(1);
});

test('an app killed before the response opens the receipt on the next launch', async () => {
  const { app, employee } = await launchAsNewEmployee(server);
  app.network.holdNextResponse('createAdvance');
  await confirmAdvance();
  await waitUntil(() => countWithdrawals(employee));
  await app.restartApp();

  await expectText('Pix enviado');
  expect(await countWithdrawals(employee)).toBe(1);
});

test('an undelivered request is resent with its key after a restart within 2 minutes', async () => {
  const { app, employee } = await confirmUndeliveredAdvance();
  await app.restartApp();

  await expectText('Pix enviado');
  const [firstKey] = listIdempotencyKeys(app);
  expect(listIdempotencyKeys(app)).toEqual([firstKey, firstKey]);
  expect(await countWithdrawals(employee)).toBe(1);
});

test('an undelivered request is shown as not sent after a restart 3 minutes later', async () => {
  enableFakeTimers();
  const { app, employee } = await confirmUndeliveredAdvance();
  await app.terminateApp();
  jest.setSystemTime(Date.now() + 180_000);
  await app.restartApp();

  await expectText('Pedido não enviado');
  expect(await countWithdrawals(employee)).toBe(0);
});

test('a resend that the server refuses is shown as not sent, with the reason', async () => {
  enableFakeTimers();
  const { app, employee } = await confirmUndeliveredAdvance();
  await app.terminateApp();
  await employee.employer.updateAgreement({ monthlyAdvanceLimit: 0 });
  jest.setSystemTime(Date.now() + 50_000);
  await app.restartApp();
  await screen.findByText('Não precisa pedir de novo');
  await advanceSeconds(1);
  await app.setAppState('background');
  await app.setAppState('active');

  await expectText('Pedido não enviado');
  await expectText(/Limite atingido/);
});
