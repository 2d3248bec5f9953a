import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  BARCODE_143,
  LINE_143,
  LINE_WITH_WRONG_DIGIT,
  listBills,
  markPaid,
  UTILITY_LINE,
} from '../support/billFactories';
import { setUpTestServer } from '../support/testServer';
import { fillField, pressLink } from './accountSteps';
import { expectText, pressButton } from './advanceSteps';
import {
  fillRentBill,
  launchWithBills,
  LINE_LABEL,
  openNewBill,
  saveBill,
} from './billSteps';

const server = setUpTestServer();
const MASKED_LINE_143 =
  '34191.09123 34567.880058 71234.570019 7 19300000014327';

async function launchEditor(appOptions) {
  const context = await launchWithBills(server, [], {}, appOptions);
  await openNewBill();
  return context;
}

async function expectInputValue(text) {
  expect(await screen.findByDisplayValue(text)).toBeOnTheScreen();
}

async function selectOption(label, index) {
  if (Platform.OS === 'ios') await pressButton(label);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.prompt === label);
  fireEvent(
    picker,
    'valueChange',
    picker.props.children[index].props.value,
    index
  );
  if (Platform.OS === 'ios') await pressButton('OK');
}

describe('the boleto line', () => {
  test('acceptance check 4: Bad boleto line shows an inline error and disables Save', async () => {
    const { app } = await launchEditor();
    await fillRentBill(app);
    await fillField(LINE_LABEL, LINE_WITH_WRONG_DIGIT);
    await expectText(
      'Algum número está errado: o dígito verificador não confere'
    );
    expect(screen.getByRole('button', { name: 'Salvar' })).toBeDisabled();
  });

  test.each([
    [46, LINE_143.slice(0, 46)],
    [49, `${LINE_143}00`],
  ])(
    '%i digits show the length error and disable Save',
    async (digitCount, line) => {
      await launchEditor();
      await fillField(LINE_LABEL, line);
      await expectText(
        `O código precisa ter 47 números, e este tem ${digitCount}`
      );
      expect(screen.getByRole('button', { name: 'Salvar' })).toBeDisabled();
    }
  );

  test('an incomplete line shows progress while typing', async () => {
    await launchEditor();
    await fillField(LINE_LABEL, '8');
    await expectText('1 de 48 números');
  });

  test('an incomplete line shows the length error after blur', async () => {
    await launchEditor();
    await fillField(LINE_LABEL, '8');
    fireEvent(await screen.findByDisplayValue('8'), 'blur');
    await expectText('O código precisa ter 48 números, e este tem 1');
  });

  test('a pasted line with punctuation and line breaks prefills a read-only amount and date', async () => {
    await launchEditor({
      clipboardText: ` ${MASKED_LINE_143.replace(' ', '\r\n')}\n`,
    });
    await pressButton('Colar');
    expect(await screen.findByDisplayValue('143,27')).toBeDisabled();
    await expectText('10/09/2027');
    expect(screen.getByRole('button', { name: 'Vencimento' })).toBeDisabled();
  });

  test('pasting a clipboard with no digits keeps the typed ones', async () => {
    await launchEditor({ clipboardText: 'bom dia' });
    await fillField(LINE_LABEL, '3419');
    await pressButton('Colar');
    await expectText(/Não há código para colar/);
    await expectInputValue('3419');
  });

  test('a 48-digit utility line is saved with its amount and the chosen date', async () => {
    const { app, employee } = await launchEditor();
    await fillField(LINE_LABEL, UTILITY_LINE);
    await fillRentBill(app);
    await saveBill();
    expect(await listBills(employee)).toMatchObject([
      { boletoLine: UTILITY_LINE, amountCents: 21437, dueDate: '2027-10-05' },
    ]);
  });

  test('clearing the line restores the typed amount', async () => {
    await launchEditor();
    await fillField('Valor', '950');
    await fillField(LINE_LABEL, LINE_143);
    await pressLink('Apagar código');
    await expectInputValue('950');
  });

  test('clearing an invalid line enables Save', async () => {
    await launchEditor();
    await fillField(LINE_LABEL, LINE_WITH_WRONG_DIGIT);
    await expectText('Para salvar, confira o código do boleto.');
    await pressLink('Apagar código');
    await screen.findByRole('button', { name: 'Salvar', disabled: false });
  });

  test('a barcode pasted into the empty field becomes its line, with the amount beside it', async () => {
    await launchEditor();
    await fillField(LINE_LABEL, BARCODE_143);
    await expectInputValue(MASKED_LINE_143);
    await expectText('Boleto de R$ 143,27. Confira o valor.');
  });

  test('two keystrokes in one change event do not turn 44 digits into a barcode', async () => {
    await launchEditor();
    await fillField(LINE_LABEL, BARCODE_143.slice(0, 42));
    await expectText(/este tem 42/);
    await fillField(LINE_LABEL, BARCODE_143);
    await expectText('44 de 47 números');
  });

  test('the scanner ignores a partial read and converts a barcode to its line', async () => {
    const { app } = await launchEditor();
    await pressButton('Escanear');
    await app.readBarcode(BARCODE_143.slice(0, 30));
    await app.readBarcode(BARCODE_143);
    await expectInputValue(MASKED_LINE_143);
    expect(app.device.camera.isOpen()).toBe(false);
  });

  test('a camera error closes the scanner with a warning', async () => {
    const { app } = await launchEditor();
    await pressButton('Escanear');
    await app.failCamera();
    await expectText(/Não deu para abrir a câmera/);
    expect(app.device.camera.isOpen()).toBe(false);
  });

  test("another bill's line shows a warning that names the bill", async () => {
    await launchWithBills(server, [{ boletoLine: LINE_143 }]);
    await openNewBill();
    await fillField(LINE_LABEL, BARCODE_143);
    await expectText('Esse boleto já está cadastrado na conta “Energia”.');
  });

  test("a paid bill's line shows a warning that it is paid", async () => {
    const { employee, bill } = await launchWithBills(server, [
      { boletoLine: LINE_143 },
    ]);
    await markPaid(employee, bill);
    await openNewBill();
    await fillField(LINE_LABEL, LINE_143);
    await expectText('Esse boleto é da conta “Energia”, que já está paga.');
  });

  test('with the camera denied, a typed line is accepted', async () => {
    await launchEditor({ cameraPermission: 'blocked' });
    await pressButton('Escanear');
    await expectText(/Sem acesso à câmera/);
    await fillField(LINE_LABEL, LINE_143);
    await expectInputValue('143,27');
  });
});

test('a new bill appears in the list', async () => {
  const { app } = await launchEditor();
  await fillRentBill(app);
  await saveBill();
  await expectText('vence em 05/10');
});

test('a new bill is saved with every field', async () => {
  const { app, employee } = await launchEditor();
  await fillRentBill(app);
  await selectOption('Categoria', 0);
  await selectOption('Lembrete', 10);
  fireEvent.press(screen.getByRole('switch', { name: 'Repetir todo mês' }));
  await saveBill();

  expect(await listBills(employee)).toMatchObject([
    {
      payee: 'Aluguel',
      category: 'housing',
      amountCents: 95000,
      dueDate: '2027-10-05',
      recurrence: 'monthly',
      remindDaysBefore: 10,
    },
  ]);
});

test.each([
  ['14327', '14.327,00'],
  ['99.9', '99,90'],
  ['1,234', '1,234'],
])('the amount %s is shown as %s after blur', async (text, expectedText) => {
  await launchEditor();
  await fillField('Valor', text);
  fireEvent(await screen.findByDisplayValue(text), 'blur');
  await expectInputValue(expectedText);
});

test('with bill reminders turned off, the reminder hint says so', async () => {
  const { employee } = await launchWithBills(server, []);
  await employee.http.put('/account/notifications', {
    billReminders: false,
    paymentUpdates: true,
  });
  await openNewBill();
  await expectText(/avisos de vencimento estão desligados/);
});

test('saving a new bill requests the notification permission', async () => {
  const { app } = await launchEditor({ notificationPermission: 'requestable' });
  await fillRentBill(app);
  await saveBill();
  expect(app.device.notificationPermission).toBe('granted');
});

test('saving an empty form shows an error for each required field', async () => {
  await launchEditor();
  await pressButton('Salvar');
  await expectText('Dê um nome para a conta');
  await expectText('Digite o valor da conta');
  await expectText('Escolha a data de vencimento');
});

test('a date picker that fails to open shows a field error', async () => {
  const { app } = await launchEditor();
  await pressButton('Vencimento');
  await app.failDatePicker();
  await expectText('Não deu para abrir o calendário. Tente de novo.');
});
