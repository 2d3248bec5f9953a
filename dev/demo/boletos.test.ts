import { parseBoleto } from '@folego/core';
import { DEMO_BOLETOS } from './boletos';

test.each(DEMO_BOLETOS)(
  'the $payee barcode decodes to its listed line and amount',
  ({ barcode, line, amountCents }) => {
    expect(parseBoleto(barcode, '2027-09-10')).toMatchObject({
      valid: true,
      line,
      amountCents,
    });
  }
);
