import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setUpFakeServer } from '../fakeServer/fakeServer';
import {
  PAID_ADVANCE,
  PROCESSING_ADVANCE,
  TOKENS,
} from '../fakeServer/fixtures';
import { advanceSeconds, enableFakeTimers } from '../support/fakeTimers';
import { renderApp } from '../support/renderApp';
import {
  confirmAdvance,
  expectText,
  openConfirmation,
  pressButton,
} from './advanceSteps';

// The fake server lists no alerts, as the real one does with payment alerts off.
const server = setUpFakeServer();

const FAILED_ADVANCE = {
  ...PROCESSING_ADVANCE,
  status: 'failed',
  failureCode: 'PROVIDER_REJECTED',
  settledAt: PAID_ADVANCE.settledAt,
};
const FAILURE_BANNER = 'Seu pedido de R$ 200,00 foi recusado pelo banco.';

function serveAdvance(advance) {
  server.fixtures.getAdvance = ({ params }) => ({ ...advance, id: params.id });
}

async function confirmSlowAdvance(deviceState) {
  serveAdvance(PROCESSING_ADVANCE);
  enableFakeTimers();
  const app = await renderApp(server, { tokens: TOKENS, ...deviceState });
  await confirmAdvance('200');
  await screen.findByText('Processando seu pedido');
  return app;
}

async function openRequestFromBanner() {
  fireEvent.press(await screen.findByRole('link', { name: 'Ver pedido' }));
}

describe('with the API unreachable', () => {
  let app;

  beforeEach(async () => {
    server.endpointModes = {
      createAdvance: 'unreachable',
      getAdvance: 'unreachable',
    };
    app = await confirmSlowAdvance();
  });

  function respondWithNotFound() {
    server.endpointModes = { getAdvance: 'refusing' };
    server.refusal = { status: 404, code: 'NOT_FOUND' };
  }

  test('the receipt says after 2 minutes that the request may be lost', async () => {
    await advanceSeconds(121);

    await expectText(/pode não ter chegado/);
  });

  test('the receipt says "não enviado" 10 s after an outage of 130 s', async () => {
    await advanceSeconds(130);
    respondWithNotFound();
    await advanceSeconds(10);

    await expectText('Pedido não enviado');
  });

  test("Home's banner reopens the receipt", async () => {
    await pressButton('Voltar ao início');
    await openRequestFromBanner();

    await expectText('Não precisa pedir de novo');
  });

  describe('a second request', () => {
    beforeEach(async () => {
      await pressButton('Voltar ao início');
      await openConfirmation('50');
    });

    test('names the request that it waits for', async () => {
      await expectText(/Ainda estamos conferindo seu pedido de R\$ 200,00/);
    });

    test('is not sent', async () => {
      fireEvent.press(screen.getByRole('button', { name: 'Confirmar' }));
      await advanceSeconds(2);

      expect(server.getRequests('createAdvance')).toHaveLength(1);
    });

    test('gets its own prompt once the first is acknowledged', async () => {
      server.endpointModes = {};
      await advanceSeconds(11);
      await pressButton('Confirmar');
      await screen.findByText('Processando seu pedido');

      expect(app.device.authenticationPromptTitles.at(-1)).toMatch(
        /R\$\s50,00/
      );
    });
  });
});

describe('on Home', () => {
  let app;

  beforeEach(async () => {
    app = await confirmSlowAdvance();
    await pressButton('Voltar ao início');
  });

  async function settleAdvance(advance) {
    serveAdvance(advance);
    await advanceSeconds(11);
  }

  test.each([
    ['Seu pedido de R$ 200,00 está em processamento.', PROCESSING_ADVANCE],
    ['Tudo certo: seu pedido de R$ 200,00 foi pago.', PAID_ADVANCE],
    [FAILURE_BANNER, FAILED_ADVANCE],
  ])('the banner follows the status: "%s"', async (expectedText, advance) => {
    await settleAdvance(advance);

    await expectText(expectedText);
  });

  test('an unseen rejection survives a restart', async () => {
    await settleAdvance(FAILED_ADVANCE);
    await app.restartApp();
    await screen.findByText('Olá, Ana');

    await expectText(FAILURE_BANNER);
  });

  test('a rejection seen on its receipt has no banner', async () => {
    await settleAdvance(FAILED_ADVANCE);
    await openRequestFromBanner();
    await screen.findByText('Pagamento recusado');
    await pressButton('Voltar ao início');
    await screen.findByText('R$ 500,00');

    expect(screen.queryByText(FAILURE_BANNER)).toBeNull();
  });
});

test('an outcome that arrives behind the lock is still on Home after a restart', async () => {
  const app = await confirmSlowAdvance();
  await app.setAppState('background');
  await advanceSeconds(1);
  jest.setSystemTime(Date.now() + 600_000);
  serveAdvance(FAILED_ADVANCE);
  app.device.authenticationResult = 'cancelled';
  await app.setAppState('active');
  await screen.findByText('Pagamento recusado', {
    includeHiddenElements: true,
  });
  app.device.authenticationResult = 'success';
  await app.restartApp();
  await screen.findByText('Olá, Ana');

  await expectText(FAILURE_BANNER);
});

describe('on a receipt that is processing after 2 minutes', () => {
  async function waitForDelayBanner(deviceState) {
    const app = await confirmSlowAdvance(deviceState);
    await advanceSeconds(126);
    await screen.findByText('Vamos te avisar');
    return app;
  }

  test('a payout is shown within 30 s, with no alert', async () => {
    await waitForDelayBanner();
    serveAdvance(PAID_ADVANCE);
    await advanceSeconds(30);

    await expectText('Pix enviado');
  });

  test('the notification permission is requested', async () => {
    const { device } = await waitForDelayBanner({
      notificationPermission: 'requestable',
    });

    await waitFor(() => expect(device.notificationPermission).toBe('granted'));
  });

  test('a blocked notification permission links to the system settings', async () => {
    const { device } = await waitForDelayBanner({
      notificationPermission: 'blocked',
    });
    fireEvent.press(
      await screen.findByRole('link', { name: 'Ativar notificações' })
    );

    await waitFor(() => expect(device.settingsOpenCount).toBe(1));
  });
});
