import { expect } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/testLogins';
import { test } from './fixtures';

test('the main login signs in by SMS, draws R$ 200,00 and receives R$ 195,00', async ({
  page,
}) => {
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  const app = page.frameLocator('iframe');
  const pressButton = (name) =>
    app.getByRole('button', { name, exact: true }).click();
  const getVisibleText = (text) =>
    app.getByText(text, { exact: true }).filter({ visible: true });
  const paymentMode = page.getByRole('combobox', { name: 'Payments' });
  await page.goto('/');

  await test.step('sign in with the code that the panel shows', async () => {
    await pressButton('Entrar com CPF e celular');
    await app.getByRole('textbox', { name: 'CPF' }).fill(TEST_LOGINS.main.cpf);
    await app
      .getByRole('textbox', { name: 'Celular' })
      .fill(TEST_LOGINS.main.phone);
    await pressButton('Receber código');
    const code = await page
      .getByRole('region', { name: 'Latest SMS' })
      .getByRole('button')
      .innerText();
    await app.getByRole('textbox', { name: 'Código de 6 números' }).fill(code);
  });

  await test.step('link the employer', async () => {
    await pressButton('Confirmar empresa');
    await expect(getVisibleText('R$ 500,00')).toBeVisible();
  });

  await test.step('confirm an advance while payments are slow', async () => {
    await paymentMode.selectOption('slow');
    await expect(paymentMode).toHaveValue('slow');
    await pressButton('Antecipar salário');
    await app
      .getByRole('textbox', { name: 'Quanto você quer receber antes?' })
      .fill('200');
    await pressButton('Continuar');
    await pressButton('Confirmar');
    await expect(getVisibleText('Processando seu pedido')).toBeVisible();
    await expect(getVisibleText('R$ 195,00')).toBeVisible();
  });

  await test.step('let the payment settle', async () => {
    await paymentMode.selectOption('accepting');
    await expect(getVisibleText('Pix enviado')).toBeVisible();
    await pressButton('Voltar ao início');
    await expect(getVisibleText('R$ 300,00')).toBeVisible();
  });

  const response = await page.request.get('/api/dev/payments');
  expect(await response.json()).toMatchObject({
    payments: [{ amountCents: 19500 }],
  });
  expect(pageErrors).toEqual([]);
});
