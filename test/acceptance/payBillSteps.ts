import { screen } from '@testing-library/react-native';
import { generateUniqueLine, LINE_143 } from '../support/billFactories';
import { pressButton } from './advanceSteps';
import { launchWithBills } from './billSteps';

export const CONFIRM_LABEL = 'Confirmar pagamento';
export const PAID_HEADLINE = 'Conta paga';

export async function launchPayBill(server, billOverrides, employeeOptions) {
  const context = await launchWithBills(
    server,
    [{ boletoLine: generateUniqueLine(LINE_143), ...billOverrides }],
    employeeOptions
  );
  await pressButton(/Energia/);
  await screen.findByRole('button', { name: 'Editar conta' });
  return context;
}

/** The next PIN prompt stays open until the returned function is called. */
export function holdDevicePrompt({ device }) {
  let acceptPrompt;
  device.authenticationResult = new Promise((resolve) => {
    acceptPrompt = () => resolve('success');
  });
  return acceptPrompt;
}

export function queryConfirmButton() {
  return screen.queryByRole('button', { name: CONFIRM_LABEL });
}
