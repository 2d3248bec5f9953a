import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createEmployee } from '../support/factories';
import { renderApp } from '../support/renderApp';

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

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(name));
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
