import { parseBoleto } from '@folego/core';
import { buildBoleto } from './boletos';

const TODAY = '2028-03-05';

describe.each([
  ['bank', '2028-03-15'],
  ['utility', null],
])('a %s boleto', (kind, dueDate) => {
  const template = { kind, amountCents: 6840 };

  test(`has a line that encodes its amount and the due date ${dueDate}`, () => {
    const { line } = buildBoleto(template, TODAY, 1);
    expect(parseBoleto(line, TODAY)).toMatchObject({
      valid: true,
      kind,
      amountCents: 6840,
      dueDate,
    });
  });

  test('has another line for another serial number', () => {
    expect(buildBoleto(template, TODAY, 2).line).not.toBe(
      buildBoleto(template, TODAY, 1).line
    );
  });
});
