import { expect } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/testLogins';
import { test } from './fixtures';

test('an advance of R$ 200,00 pays R$ 195,00 and leaves R$ 300,00', async ({
  app,
  page,
}) => {
  const paymentMode = page.getByRole('combobox', { name: 'Payments' });

  await test.step('sign in', async () => {
    await app.signInAs(TEST_LOGINS.main);
    await expect(app.getVisibleText('R$ 500,00')).toBeVisible();
  });

  await test.step('confirm an advance while payments are slow', async () => {
    await paymentMode.selectOption('slow');
    await expect(paymentMode).toHaveValue('slow');
    await app.confirmSalaryAdvance('200');
    await expect(app.getVisibleText('Processando seu pedido')).toBeVisible();
    await expect(app.getVisibleText('R$ 195,00')).toBeVisible();
  });

  await test.step('let the payment settle', async () => {
    await paymentMode.selectOption('accepting');
    await expect(app.getVisibleText('Pix enviado')).toBeVisible();
    await app.pressButton('Voltar ao início');
    await expect(app.getVisibleText('R$ 300,00')).toBeVisible();
  });

  const response = await page.request.get('/api/dev/payments');
  expect(await response.json()).toMatchObject({
    payments: [{ amountCents: 19500 }],
  });
});

test('after an advance of R$ 200,00, the payments screen estimates R$ 3.503,09', async ({
  app,
}) => {
  await app.signInAs(TEST_LOGINS.main);
  await app.confirmSalaryAdvance('200');
  await app.pressButton('Voltar ao início');
  await app.pressLink('Ver todos');

  await expect(
    app.getVisibleText('Folha de setembro · em 05/10')
  ).toBeVisible();
  await expect(app.getVisibleText('R$ 3.503,09')).toBeVisible();
});

test('a limit saved from Profile caps all three balances after a restart', async ({
  app,
  page,
}) => {
  await app.signInAs(TEST_LOGINS.main);
  await app.openTab('Perfil');
  await app.pressButton(/Meu limite/);
  await app.fillField('Quanto você quer poder antecipar por mês?', '150');
  await app.pressButton('Salvar limite');
  await app.getVisibleText(/^Pronto/).waitFor();
  await page.reload();

  await expect(app.getVisibleText('R$ 150,00')).toHaveCount(3);
});
