import { parseBoleto, parseBoletoLine } from './parseBoleto';
import vectors from './vectors.json';

const TODAY = '2027-09-10';

test.each(vectors.cases)('$name', ({ input, today, expected }) => {
  expect(parseBoleto(input, today)).toEqual(expected);
});

test('a 36-digit card line is padded to 47 digits and encodes no amount or date', () => {
  expect(
    parseBoleto('34191.09123 34567.880058 71234.570043 1 000', TODAY)
  ).toEqual({
    valid: true,
    kind: 'bank',
    line: '34191091233456788005871234570043100000000000000',
    amountCents: null,
    dueDate: null,
  });
});

test('a 36-digit card line with a wrong general digit fails with CHECK_DIGIT', () => {
  expect(parseBoleto('341910912334567880058712345700435000', TODAY)).toEqual({
    valid: false,
    reason: 'CHECK_DIGIT',
  });
});

test('parseBoletoLine fails with LENGTH for a valid barcode', () => {
  expect(
    parseBoletoLine('34197193000000143271091234567880057123457001', TODAY)
  ).toEqual({ valid: false, reason: 'LENGTH' });
});

test('36 digits that do not end in 000 fail with LENGTH', () => {
  expect(parseBoleto('341910912334567880058712345700197193', TODAY)).toEqual({
    valid: false,
    reason: 'LENGTH',
  });
});
