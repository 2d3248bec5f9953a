import { fireEvent, screen } from '@testing-library/react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { setUpFakeServer } from '../fakeServer/fakeServer';
import {
  PAID_ADVANCE,
  PROCESSING_ADVANCE,
  TOKENS,
} from '../fakeServer/fixtures';
import { advanceTime, enableFakeTimers } from '../support/fakeTimers';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';
import {
  confirmAdvance,
  expectText,
  pressButton,
  pullToRefresh,
} from './advanceSteps';

const server = setUpFakeServer();

function launchApp() {
  enableFakeTimers();
  return renderApp(server, { tokens: TOKENS });
}

function serveAdvance(advance) {
  server.fixtures.getAdvance = ({ params }) => ({ ...advance, id: params.id });
}

/** Skips one second at a time, letting each request finish so that the skip cannot time it out. */
async function advanceSeconds(secondCount) {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  const endTime = Date.now() + secondCount * 1000;
  while (Date.now() < endTime) {
    await waitUntil(() => client.isFetching() === 0);
    await advanceTime(1000);
  }
  await waitUntil(() => client.isFetching() === 0);
}

function countPolls() {
  return server.getRequests('getAdvance').length;
}

describe('slow mode', () => {
  test('Home shows its loading state until the response arrives', async () => {
    Object.assign(server, {
      endpointModes: { getHome: 'slow' },
      delayMs: 10_000,
    });
    await launchApp();
    await waitUntil(() => server.getRequests('getHome').length);
    expect(await screen.findByLabelText('Carregando')).toBeOnTheScreen();

    await advanceTime(10_000);
    await expectText('R$ 500,00');
  });

  test('a POST that times out ends in its receipt with no second POST', async () => {
    server.endpointModes.createAdvance = 'slow';
    await launchApp();
    await confirmAdvance();
    await waitUntil(() => server.getRequests('createAdvance').length);
    await advanceTime(15_000);

    await expectText('Pix enviado');
    expect(server.getRequests('createAdvance')).toHaveLength(1);
  });

  test('a payout still processing after 2 minutes shows "Vamos te avisar" and stops polling', async () => {
    serveAdvance(PROCESSING_ADVANCE);
    await launchApp();
    await confirmAdvance();
    await expectText('Processando seu pedido');
    await advanceSeconds(126);
    await expectText('Vamos te avisar');
    expect(screen.queryByText(/pode não ter chegado/)).toBeNull();

    const pollCount = countPolls();
    await advanceSeconds(20);
    expect(countPolls()).toBe(pollCount);
  });

  test('Home points to a processing request until it settles', async () => {
    serveAdvance(PROCESSING_ADVANCE);
    await launchApp();
    await confirmAdvance();
    await pressButton('Voltar ao início');
    await expectText('Seu pedido de R$ 200,00 está em processamento.');

    serveAdvance(PAID_ADVANCE);
    await advanceSeconds(12);
    expect(screen.queryByText(/Seu pedido de/)).toBeNull();
  });
});

describe('unreachable mode', () => {
  async function confirmWithoutAcknowledgement() {
    server.endpointModes = {
      createAdvance: 'unreachable',
      getAdvance: 'unreachable',
    };
    const app = await launchApp();
    await confirmAdvance('200');
    await expectText('Não precisa pedir de novo');
    return app;
  }

  test('Home with no cache offers a retry', async () => {
    server.endpointModes.getHome = 'unreachable';
    await launchApp();
    await expectText('Não deu para carregar');

    server.endpointModes = {};
    await pressButton('Tentar de novo');
    await expectText('R$ 500,00');
  });

  test('a failed refresh keeps the balances and gives their time', async () => {
    await launchApp();
    await expectText('R$ 500,00');
    server.mode = 'unreachable';
    await pullToRefresh();

    await expectText(/Última atualização: \d\d\/09\/2027/);
    await expectText('R$ 500,00');
  });

  test('after 2 minutes the request is said to be possibly lost, and is checked on the next foreground', async () => {
    const app = await confirmWithoutAcknowledgement();
    await advanceSeconds(126);
    await expectText('Vamos te avisar');
    await expectText(/pode não ter chegado/);

    server.endpointModes = {};
    await app.setAppState('background');
    await app.setAppState('active');
    await expectText('Pix enviado');
  });

  test('confirming another advance opens the unresolved one and sends nothing', async () => {
    await confirmWithoutAcknowledgement();
    await pressButton('Voltar ao início');
    await confirmAdvance('100');

    await expectText('Não precisa pedir de novo');
    await expectText('R$ 200,00');
    expect(server.getRequests('createAdvance')).toHaveLength(1);
  });

  test('the banner on Home reopens the unresolved request', async () => {
    await confirmWithoutAcknowledgement();
    await pressButton('Voltar ao início');
    fireEvent.press(await screen.findByRole('link', { name: 'Ver pedido' }));

    await expectText('Não precisa pedir de novo');
  });
});

describe('refusing mode', () => {
  test.each([
    ['INSUFFICIENT_BALANCE', /Saldo insuficiente/],
    ['LIMIT_REACHED', /Limite atingido/],
  ])(
    '%s is shown on the confirm step and leaves no request to recover',
    async (code, expectedReason) => {
      Object.assign(server, {
        endpointModes: { createAdvance: 'refusing' },
        refusal: { status: 422, code },
      });
      const app = await launchApp();
      await confirmAdvance();
      await expectText(expectedReason);

      await app.restartApp();
      await expectText('R$ 500,00');
      expect(countPolls()).toBe(0);
    }
  );

  test('a 503 is an unknown outcome that polling resolves', async () => {
    server.endpointModes.createAdvance = 'refusing';
    await launchApp();
    await confirmAdvance();

    await expectText('Pix enviado');
  });
});
