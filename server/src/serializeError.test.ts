import { serializeError } from './serializeError';

function serializeThrownError(throwError) {
  try {
    throwError();
  } catch (error) {
    return serializeError(error);
  }
}

test.each([
  [
    "Cannot read properties of undefined (reading 'amountCents')",
    () => [][0].amountCents,
  ],
  ['rows.map is not a function', (rows = {}) => rows.map()],
  ['Invalid time value', () => new Date('').toISOString()],
])(
  'a programming error keeps the message "%s"',
  (expectedMessage, throwError) => {
    expect(serializeThrownError(throwError).message).toBe(expectedMessage);
  }
);

test.each([
  [
    'Cannot read properties of undefined (reading [redacted])',
    () => [][0]['12345678909'],
  ],
  [
    'Cannot read properties of undefined (reading [redacted])',
    () => [][0]['Ana'],
  ],
  [
    'Cannot create property [redacted]',
    (name = "Ana D'Ávila") => (name.id = 1),
  ],
  [
    'Cannot use [redacted] operator to search for [redacted]',
    (name = 'Ana Souza') => 'id' in name,
  ],
  ['Iterator value [redacted]', () => new Map(['Ana Souza'])],
  [
    'The [redacted] argument must be of type number. Received [redacted]',
    () => Buffer.alloc('Ana Souza'),
  ],
])(
  'a value in a TypeError is redacted to "%s"',
  (expectedMessage, throwError) => {
    expect(serializeThrownError(throwError).message).toBe(expectedMessage);
  }
);

test('an unquoted CPF, phone or e-mail address in a TypeError is redacted', () => {
  const error = new TypeError(
    'Invalid 123.456.789-09 +5511990000001 ana@example.com'
  );

  expect(serializeError(error).message).toBe(
    'Invalid [redacted] [redacted] [redacted]'
  );
});

test('a connection failure keeps its message', () => {
  expect(serializeError(new Error('Query read timeout')).message).toBe(
    'Query read timeout'
  );
});

test('the message of a SyntaxError appears in no field', () => {
  const serialized = serializeThrownError(() => JSON.parse('Ana Souza'));

  expect(JSON.stringify(serialized)).not.toContain('Ana Souza');
});
