/** Returns the steps that act on the app inside the preview's `page`. */
export function createAppSteps(page) {
  const frame = page.frameLocator('iframe');
  const getByRole = (role, name) =>
    frame.getByRole(role, { name, exact: true });

  const steps = {
    pressButton: (name) => getByRole('button', name).click(),
    pressLink: (name) => getByRole('link', name).click(),
    openTab: (name) => getByRole('tab', name).click(),
    fillField: (name, text) => getByRole('textbox', name).fill(text),
    getVisibleText: (text) =>
      frame.getByText(text, { exact: true }).filter({ visible: true }),

    /** Signs in with the code that the panel shows, and links the employer. */
    async signInAs({ cpf, phone }) {
      await steps.pressButton('Entrar com CPF e celular');
      await steps.fillField('CPF', cpf);
      await steps.fillField('Celular', phone);
      await steps.pressButton('Receber código');
      const code = await page
        .getByRole('region', { name: 'Latest SMS' })
        .getByRole('button')
        .innerText();
      await steps.fillField('Código de 6 números', code);
      await steps.pressButton('Confirmar empresa');
    },

    async confirmSalaryAdvance(amountText) {
      await steps.pressButton('Antecipar salário');
      await steps.fillField('Quanto você quer receber antes?', amountText);
      await steps.pressButton('Continuar');
      await steps.pressButton('Confirmar');
    },
  };
  return steps;
}
