import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { setUpTestServer } from '../support/testServer';
import { pressLink } from './accountSteps';
import {
  AMOUNT_LABEL,
  countWithdrawals,
  expectRows,
  expectText,
  launchAsNewEmployee,
  openConfirmation,
  openTab,
  pressButton,
  pullToRefresh,
} from './advanceSteps';

const server = setUpTestServer();

/** Confirms R$ 200,00 and runs `applyChange` while the device prompt is open. */
async function confirmDuringChange(applyChange) {
  const { app, employee } = await launchAsNewEmployee(server);
  await openConfirmation('200');
  let finishPrompt;
  app.device.authenticationResult = new Promise((resolve) => {
    finishPrompt = resolve;
  });
  await pressButton('Confirmar');
  await applyChange(employee);
  finishPrompt('success');
  return { app, employee };
}

const raiseFee = ({ employer }) =>
  employer.updateAgreement({ feePerAdvanceCents: 800 });
const lowerCap = ({ employer }) =>
  employer.updateAgreement({ advanceCapPct: 10 });
const removeAdvances = ({ employer }) =>
  employer.updateAgreement({ benefits: ['billPay'] });
const changePixKey = (employee) =>
  employee.updateEmployment({ pixKey: 'nova@example.com' });

test('a new fee requires a second confirmation', async () => {
  const { employee } = await confirmDuringChange(raiseFee);

  await expectText(/A tarifa mudou de R\$ 5,00 para R\$ 8,00/);
  await expectRows('Você recebe: R$ 192,00');
  expect(await countWithdrawals(employee)).toBe(0);
});

test('a second confirmation accepts the new fee', async () => {
  await confirmDuringChange(raiseFee);
  await screen.findByText(/A tarifa mudou de/);
  await pressButton('Confirmar');

  await expectRows('Tarifa: R$ 8,00');
});

test('a fee that rises above the amount shows the new minimum and no negative payout', async () => {
  await confirmDuringChange(({ employer }) =>
    employer.updateAgreement({ feePerAdvanceCents: 25_000 })
  );

  await expectText(
    'A tarifa mudou para R$ 250,00, e o valor mínimo agora é R$ 250,01.'
  );
  expect(screen.queryByText(/− R\$/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Confirmar' })).toBeDisabled();
});

test('a Pix key that changes after the tap requires a second confirmation', async () => {
  const { employee } = await confirmDuringChange(changePixKey);

  await expectText(/^Sua chave Pix mudou para E-mail n.*@example.com/);
  expect(await countWithdrawals(employee)).toBe(0);
});

test('a Pix key that changes before the tap is pointed out', async () => {
  const { employee } = await launchAsNewEmployee(server);
  await openConfirmation('200');
  await changePixKey(employee);
  await pullToRefresh();

  await expectText(/^Sua chave Pix mudou para E-mail n.*@example.com/);
});

test('a second confirmation pays the new Pix key', async () => {
  await confirmDuringChange(changePixKey);
  await screen.findByText(/Sua chave Pix mudou/);
  await pressButton('Confirmar');

  await expectText('Pix enviado');
  await expectRows(/^Pix: E-mail n.*@example.com$/);
});

test('a removed Pix key disables confirmation instead of paying the bank account', async () => {
  await confirmDuringChange((employee) =>
    employee.updateEmployment({ pixKey: undefined })
  );

  await expectText(/não está mais cadastrada/);
  expect(screen.getByRole('button', { name: 'Confirmar' })).toBeDisabled();
});

test('a new fee is announced to screen readers', async () => {
  await confirmDuringChange(({ employer }) =>
    employer.updateAgreement({ feePerAdvanceCents: 950 })
  );
  await expectText(/A tarifa mudou de/);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/A tarifa mudou de R\$\s5,00 para R\$\s9,50/)
  );
});

test('a lower cap disables confirmation with the new balance', async () => {
  await confirmDuringChange(lowerCap);

  await expectText(
    'Seu saldo mudou, e o valor agora excede o disponível (R$ 100,00).'
  );
  expect(screen.getByRole('button', { name: 'Confirmar' })).toBeDisabled();
});

test('after a refusal, "Alterar pedido" returns to the typed amount', async () => {
  await confirmDuringChange(lowerCap);
  await pressLink('Alterar pedido');

  expect(await screen.findByLabelText(AMOUNT_LABEL)).toHaveDisplayValue(
    'R$ 200'
  );
});

test('a removed benefit replaces the confirmation with its explanation', async () => {
  await confirmDuringChange(removeAdvances);

  await expectText('Benefício indisponível');
});

test('a removed benefit disappears from Home', async () => {
  await confirmDuringChange(removeAdvances);
  await pressButton('Voltar ao início');

  await expectText('Salário disponível para contas');
  expect(screen.queryByText('Antecipar salário')).toBeNull();
});

test('a suspension replaces the confirmation with the paused message', async () => {
  await confirmDuringChange((employee) =>
    employee.updateEmployment({ status: 'suspended' })
  );

  await expectText('Benefícios pausados pela sua empresa');
});

test('after a suspension, Activity still lists earlier advances', async () => {
  await confirmDuringChange(async (employee) => {
    await employee.drawAdvance({ amountCents: 7000 });
    await employee.updateEmployment({ status: 'suspended' });
  });
  await pressButton('Voltar ao início');
  await openTab('Extrato');

  expect(
    await screen.findByRole('button', { name: /Antecipação de salário/ })
  ).toHaveTextContent(/R\$ 70,00/);
});

test('a fee that changes while the app is in the background is pointed out on return', async () => {
  const { app, employee } = await launchAsNewEmployee(server);
  await openConfirmation('200');
  await app.setAppState('background');
  await employee.employer.updateAgreement({ feePerAdvanceCents: 0 });
  await app.setAppState('active');

  await expectText(/A tarifa mudou de R\$ 5,00 para R\$ 0,00/);
});
