import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { setUpTestServer } from '../support/testServer';
import {
  AMOUNT_LABEL,
  countWithdrawals,
  expectRows,
  expectText,
  launchAsNewEmployee,
  openConfirmation,
  openTab,
  pressButton,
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

test('a new fee is pointed out and charged only after a second confirmation', async () => {
  const { app, employee } = await confirmDuringChange(({ employer }) =>
    employer.updateAgreement({ feePerAdvanceCents: 800 })
  );
  await expectText(/A tarifa mudou de R\$ 5,00 para R\$ 8,00/);
  await expectRows('Você recebe: R$ 192,00');
  expect(await countWithdrawals(employee)).toBe(0);

  await pressButton('Confirmar');
  await expectRows('Tarifa: R$ 8,00');
  expect(
    app.network
      .getRequests('createAdvance')
      .map(({ body }) => body.expectedFeeCents)
  ).toEqual([500, 800]);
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

test('a lower cap shows the new balance and leads back to the typed amount', async () => {
  await confirmDuringChange(({ employer }) =>
    employer.updateAgreement({ advanceCapPct: 10 })
  );
  await expectText(
    'Seu saldo mudou, e o valor agora excede o disponível (R$ 100,00).'
  );
  expect(screen.getByRole('button', { name: 'Confirmar' })).toBeDisabled();

  fireEvent.press(screen.getByRole('link', { name: 'Alterar pedido' }));
  expect(await screen.findByLabelText(AMOUNT_LABEL)).toHaveDisplayValue(
    'R$ 200'
  );
});

test('a removed benefit is explained and disappears from Home', async () => {
  await confirmDuringChange(({ employer }) =>
    employer.updateAgreement({ benefits: ['billPay'] })
  );
  await expectText('Benefício indisponível');

  await pressButton('Voltar ao início');
  await expectText('Salário disponível para contas');
  expect(screen.queryByText('Antecipar salário')).toBeNull();
});

test('a suspension shows the paused message and keeps the history', async () => {
  await confirmDuringChange(async (employee) => {
    await employee.drawAdvance({ amountCents: 7000 });
    await employee.updateEmployment({ status: 'suspended' });
  });
  await pressButton('Voltar ao início');
  await expectText('Benefícios pausados pela sua empresa');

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
