import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { HomeScreen } from '../../app/src/components/home';
import { createEmployee } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

export const AMOUNT_LABEL = 'Quanto você quer receber antes?';

export async function launchAsNewEmployee(server, employeeOptions, appOptions) {
  const employee = await createEmployee(server, employeeOptions);
  const app = await renderApp(server, {
    tokens: employee.tokens,
    ...appOptions,
  });
  return { employee, app };
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Launches the app and opens the explanation of the balance whose card matches `cardName`. */
export async function openBalance(server, { tokens }, cardName) {
  const app = await renderApp(server, { tokens });
  await pressButton(cardName);
  return app;
}

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(name));
}

/** Leaves the screen at the top of the stack. */
export function goBack() {
  const { navigation } = screen.UNSAFE_getByType(HomeScreen).props;
  return act(async () => navigation.getParent().goBack());
}

export async function typeAmount(text) {
  fireEvent.changeText(await screen.findByLabelText(AMOUNT_LABEL), text);
}

/** Refreshes Home, the first screen that is mounted. */
export function pullToRefresh() {
  return act(async () =>
    screen.UNSAFE_getAllByType(RefreshControl)[0].props.onRefresh()
  );
}

export async function openConfirmation(
  amountText = '200',
  buttonName = 'Antecipar salário'
) {
  await pressButton(buttonName);
  await typeAmount(amountText);
  await pressButton('Continuar');
  await screen.findByRole('button', { name: 'Confirmar' });
}

export async function confirmAdvance(amountText, buttonName) {
  await openConfirmation(amountText, buttonName);
  await pressButton('Confirmar');
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

/** Each of `rows` is a "label: value" row, as a screen reader announces it. */
export async function expectRows(...rows) {
  for (const row of rows)
    expect(await screen.findByLabelText(row)).toBeOnTheScreen();
}

export async function countWithdrawals(employee) {
  const { body } = await employee.http.get('/activity');
  return body.items.length;
}

/** Closes a first-instalment run of `month` that deducts nothing. */
export function payFirstInstalment(employee, month, thirteenthPaidCents) {
  return employee.employer.completeRun({ kind: 'thirteenthFirst', month }, [
    {
      employmentId: employee.externalId,
      deductedCents: 0,
      thirteenthPaidCents,
    },
  ]);
}

export function waitForIdleQueries() {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  return waitUntil(() => client.isFetching() === 0);
}
