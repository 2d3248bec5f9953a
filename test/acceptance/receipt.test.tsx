import { screen, waitFor } from '@testing-library/react-native';
import { createEmployee } from '../support/factories';
import { requireSuccess } from '../support/httpClient';
import { setUpTestServer } from '../support/testServer';
import { openActivity } from './activitySteps';
import { expectRows, expectText, pressButton } from './advanceSteps';

const server = setUpTestServer();
let employee;

beforeEach(async () => {
  employee = await createEmployee(server, { agreement: { payDayOfMonth: 5 } });
});

/** Noon on the device, so that the receipt shows `date` in any time zone. */
function setServerDate(date) {
  server.clock.setTime(new Date(`${date}T12:00`));
}

async function openReceipt() {
  const app = await openActivity(server, employee);
  await pressButton(/Antecipação de salário/);
  await screen.findByText('Pedido recebido');
  return app;
}

async function shareReceipt() {
  const { device } = await openReceipt();
  await pressButton('Compartilhar');
  await waitFor(() => expect(device.sharedTexts).toHaveLength(1));
  return device.sharedTexts[0];
}

test('the only amount on a rejected receipt is the one requested', async () => {
  server.paymentGateway.mode = 'refusing';
  await employee.drawAdvance({ amountCents: 20_000 });
  await openReceipt();

  expect(screen.getByText(/R\$/)).toHaveTextContent('R$ 200,00');
});

describe('an advance of R$ 200,00 paid on 11 September', () => {
  let advance;

  beforeEach(async () => {
    setServerDate('2027-09-11');
    advance = await employee.drawAdvance({ amountCents: 20_000 });
    setServerDate('2027-09-28');
  });

  test('says when it will be deducted', async () => {
    await openReceipt();

    await expectRows('Desconto na folha de setembro (em 05/10): R$ 200,00');
  });

  test('omits a payday that has passed with its payroll unclosed', async () => {
    setServerDate('2027-10-12');
    await openReceipt();

    await expectRows('Desconto na folha de setembro: R$ 200,00');
  });

  test('is shared with the names of the employee and the employer', async () => {
    expect(await shareReceipt()).toMatch(
      /\nNome: Ana Souza\n.*\nEmpresa: Mercado Exemplo\n/s
    );
  });

  test('once deducted keeps the net payout as its headline', async () => {
    await employee.recordWithheld('2027-09', 20_000);
    await openReceipt();

    await expectText('R$ 195,00');
    await expectText('Antecipação de salário · quitada');
  });

  test('once deducted is shared with the paid status', async () => {
    await employee.recordWithheld('2027-09', 20_000);

    expect(await shareReceipt()).toContain('Situação: Pago');
  });

  test('lists both closes of a corrected run, each with its date', async () => {
    await employee.recordWithheld('2027-09', 20_000);
    setServerDate('2027-10-03');
    await employee.recordWithheld('2027-09', 8000);
    await openReceipt();

    await expectRows(
      '11/09/2027 · Antecipado: R$ 200,00',
      '28/09/2027 · Descontado na folha de setembro: − R$ 200,00',
      '03/10/2027 · Correção do desconto na folha de setembro: R$ 120,00',
      'Você deve: R$ 120,00'
    );
  });

  test.each([
    ['repayment', 'Pago ao Fôlego', 'Pagamento ao Fôlego anulado'],
    ['writeOff', 'Cobrança dispensada', 'Dispensa da cobrança anulada'],
  ])('lists a %s and its void', async (kind, entryLabel, voidLabel) => {
    const { id } = await employee.recordAdjustment(kind, 5000);
    await requireSuccess(employee.employer.requestVoid(id));
    await openReceipt();

    await expectRows(
      `28/09/2027 · ${entryLabel}: − R$ 50,00`,
      `28/09/2027 · ${voidLabel}: R$ 50,00`
    );
  });

  test('lists both payrolls when an open run holds only part of it', async () => {
    const { id } = await employee.recordAdjustment('repayment', 15_000);
    await employee.employer.openRun('run-1', {
      kind: 'monthly',
      month: '2027-09',
    });
    await requireSuccess(employee.employer.requestVoid(id));
    await openReceipt();

    await expectRows(
      'Desconto na folha de setembro (em 05/10): R$ 50,00',
      'Desconto na folha de outubro (em 05/11): R$ 150,00'
    );
  });

  describe('deducted and then returned on 3 October', () => {
    beforeEach(async () => {
      await employee.recordWithheld('2027-09', 20_000);
      setServerDate('2027-10-03');
      await employee.employer.reverseWithdrawal(advance);
    });

    test('shows the credit that the return left', async () => {
      await openReceipt();

      await expectText('Pagamento devolvido');
      await expectRows(
        '03/10/2027 · Devolvido pelo banco: − R$ 200,00',
        'Crédito a receber: R$ 200,00'
      );
    });

    test('shows nothing owed after the refund', async () => {
      await employee.recordAdjustment('refund', 20_000);
      await openReceipt();

      await expectRows(
        '03/10/2027 · Crédito pago a você: R$ 200,00',
        'Você deve: R$ 0,00'
      );
    });

    test('is not shared as proof of payment', async () => {
      const text = await shareReceipt();

      expect(text).toContain('Situação: Devolvido');
      expect(text).not.toContain(advance.authCode);
    });
  });
});
