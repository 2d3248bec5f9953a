import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';
import { listBills } from '../support/billFactories';
import { advanceTime, enableFakeTimers } from '../support/fakeTimers';
import { setUpTestServer } from '../support/testServer';
import { pressLink } from './accountSteps';
import { expectText, openTab, pressButton } from './advanceSteps';
import {
  expectScheduledTitles,
  launchWithBills,
  openBillEditor,
} from './billSteps';

const server = setUpTestServer();

const FOUR_BILLS = [
  { payee: 'Aluguel', dueDate: '2027-10-05' },
  { payee: 'Água', dueDate: '2027-09-03' },
  { payee: 'Internet', dueDate: '2027-09-17' },
  { payee: 'Energia', dueDate: '2027-09-11' },
];

/** Jest lays nothing out, so the row's width and its action's position are reported first. */
function swipeRowLeft() {
  const row = screen.UNSAFE_getByType(PanGestureHandler);
  for (const view of row.findAll(
    ({ type, props }) => type === 'View' && props.onLayout
  )) {
    fireEvent(view, 'layout', {
      nativeEvent: { layout: { x: 250, width: 350 } },
    });
  }
  fireEvent(row, 'handlerStateChange', {
    nativeEvent: {
      oldState: State.ACTIVE,
      state: State.END,
      translationX: -120,
      velocityX: 0,
    },
  });
}

test('Bills lists each bill under Overdue, Due in 7 days or Later', async () => {
  await launchWithBills(server, FOUR_BILLS);
  const texts = screen.getAllByText(
    /^(Venc.*|Mais adiante|Água|Energia|Internet|Aluguel)$/
  );
  expect(texts.map(({ props }) => props.children)).toEqual([
    'Vencidas',
    'Água',
    'Vencem em até 7 dias',
    'Energia',
    'Internet',
    'Mais adiante',
    'Aluguel',
  ]);
});

test('offline, the cached list is shown with the time of its last update', async () => {
  const { app } = await launchWithBills(server, [{}]);
  await app.setOnline(false);
  await expectText(/^Última atualização: [\d/]{10}, \d\d:\d\d\. O que você/);
  await expectText('Energia');
});

describe('offline for 2 days after 2027-09-10', () => {
  beforeEach(async () => {
    enableFakeTimers();
    const { app } = await launchWithBills(server, [{ dueDate: '2027-09-11' }]);
    await app.waitForPersistedQuery('bills');
    await app.setOnline(false);
    jest.setSystemTime(Date.now() + 2 * 24 * 60 * 60_000);
    await advanceTime(60_000);
  });

  test('Bills lists a bill due 2027-09-11 as overdue', async () => {
    await expectText('Vencidas');
    await expectText('venceu ontem');
  });

  test('Home shows a bill due 2027-09-11 as overdue', async () => {
    await openTab('Início');
    await expectText('Energia · venceu ontem');
  });
});

test('a failed refresh is reported above the cached list', async () => {
  const { app } = await launchWithBills(server, [{}]);
  await app.waitForPersistedQuery('bills');
  await app.terminateApp();
  // The launch and the tab each send a request and one retry.
  for (let count = 0; count < 4; count++)
    app.network.dropNextRequest('getBills');
  await app.restartApp();
  await openTab('Contas');
  await expectText('Não deu para atualizar');
  await expectText('Energia');
});

test('Home shows the next 3 bills', async () => {
  await launchWithBills(server, FOUR_BILLS);
  await openTab('Início');
  await expectText('Água · venceu em 03/09');
  await expectText('Energia · vence amanhã');
  await expectText('Internet · 17/09');
  expect(screen.queryByText(/Aluguel/)).toBeNull();
});

test('acceptance check 11: Delete a bill by swiping removes it after a restart and cancels its reminders', async () => {
  const { app } = await launchWithBills(server, [{}]);
  await expectScheduledTitles(app, [
    'Energia vence em 3 dias',
    'Energia vence hoje',
  ]);

  swipeRowLeft();
  await pressButton('Sim, excluir');

  await expectScheduledTitles(app, []);
  await app.restartApp();
  await openTab('Contas');
  await expectText('Nenhuma conta a pagar');
});

test("cancelling the confirmation of a screen reader's delete action keeps the bill", async () => {
  const { employee } = await launchWithBills(server, [{}]);
  fireEvent(
    screen.getByRole('button', { name: /Energia/ }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'delete' } }
  );
  await expectText('Excluir a conta “Energia”?');
  await pressButton('Cancelar');
  expect(await listBills(employee)).toHaveLength(1);
});

test('the editor deletes a bill without the gesture', async () => {
  const { employee } = await launchWithBills(server, [{}]);
  await openBillEditor(/Energia/);
  await pressButton('Excluir esta conta');
  await pressButton('Sim, excluir');
  await expectText('Nenhuma conta a pagar');
  expect(await listBills(employee)).toEqual([]);
});

test('a deletion whose response is lost succeeds when repeated', async () => {
  const { app } = await launchWithBills(server, [{}]);
  app.network.dropNextResponse('deleteBill');
  await openBillEditor(/Energia/);
  await pressButton('Excluir esta conta');
  await pressButton('Sim, excluir');
  await screen.findByText(/Não foi possível conectar/);

  await pressButton('Sim, excluir');

  await expectText('Nenhuma conta a pagar');
});

describe('with notifications denied', () => {
  let app;

  beforeEach(async () => {
    ({ app } = await launchWithBills(
      server,
      [],
      {},
      { notificationPermission: 'blocked' }
    ));
    await screen.findByText('Notificações desativadas');
  });

  test('the banner opens the system settings', async () => {
    await pressLink('Ativar notificações');
    await waitFor(() => expect(app.device.settingsOpenCount).toBe(1));
  });

  test('the banner is removed once the settings allow them', async () => {
    await app.setAppState('background');
    app.device.notificationPermission = 'granted';
    await app.setAppState('active');

    await waitFor(() =>
      expect(screen.queryAllByText('Notificações desativadas').length).toBe(0)
    );
  });
});

test('a permission request that ends blocked opens the settings on Android only', async () => {
  const { app } = await launchWithBills(
    server,
    [],
    {},
    { notificationPermission: 'requestable', permissionPromptResult: 'blocked' }
  );
  await pressLink('Ativar notificações');
  await waitFor(() =>
    expect(app.device.notificationPermission).toBe('blocked')
  );
  expect(app.device.settingsOpenCount).toBe(Platform.OS === 'android' ? 1 : 0);
});
