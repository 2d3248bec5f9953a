import { screen } from '@testing-library/react-native';
import { setUpFakeServer } from '../fakeServer/fakeServer';
import { TOKENS } from '../fakeServer/fixtures';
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

describe('slow mode', () => {
  test('Home shows its loading state until the response arrives', async () => {
    Object.assign(server, {
      endpointModes: { getHome: 'slow' },
      delayMs: 10_000,
    });
    await launchApp();
    await waitUntil(() => server.getRequests('getHome').length);
    await screen.findByLabelText('Carregando');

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
});

describe('unreachable mode', () => {
  test('Home with no cache offers a retry', async () => {
    server.endpointModes.getHome = 'unreachable';
    await launchApp();
    await screen.findByText('Não deu para carregar');

    server.endpointModes = {};
    await pressButton('Tentar de novo');
    await expectText('R$ 500,00');
  });

  test('a failed refresh shows the cached balances with their time', async () => {
    await launchApp();
    await expectText('R$ 500,00');
    server.mode = 'unreachable';
    await pullToRefresh();

    await expectText(/Última atualização: \d\d\/09\/2027/);
    await expectText('R$ 500,00');
  });
});

describe('refusing mode', () => {
  async function confirmWithRefusal(code) {
    Object.assign(server, {
      endpointModes: { createAdvance: 'refusing' },
      refusal: { status: 422, code },
    });
    const app = await launchApp();
    await confirmAdvance();
    return app;
  }

  test.each([
    ['INSUFFICIENT_BALANCE', /Saldo insuficiente/],
    ['LIMIT_REACHED', /Limite atingido/],
  ])('%s is shown on the confirm step', async (code, expectedReason) => {
    await confirmWithRefusal(code);

    await expectText(expectedReason);
  });

  test('a refusal seen on the confirm step is not on Home after a restart', async () => {
    const app = await confirmWithRefusal('LIMIT_REACHED');
    await screen.findByText(/Limite atingido/);
    await app.restartApp();
    await screen.findByText('R$ 500,00');

    expect(screen.queryByText('Ver pedido')).toBeNull();
  });

  test('a 503 is an unknown outcome that polling resolves', async () => {
    server.endpointModes.createAdvance = 'refusing';
    await launchApp();
    await confirmAdvance();

    await expectText('Pix enviado');
  });
});
