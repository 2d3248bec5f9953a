import { findViolations } from './findViolations';

function checkBundle(overrides) {
  return findViolations({ code: '', modulePaths: [], ...overrides }, [
    'ana@example.com',
  ]);
}

test('app, core and library modules are accepted', () => {
  const modulePaths = [
    'app/index.js',
    'core/src/money.ts',
    'node_modules/library/dev/index.js',
  ];

  expect(checkBundle({ modulePaths })).toEqual([]);
});

test.each([
  'dev/phone/index.ts',
  'test/support/factories.ts',
  'core/src/money.test.ts',
])('module %s is a violation', (modulePath) => {
  expect(checkBundle({ modulePaths: [modulePath] })).toEqual([
    `contains the tooling module ${modulePath}`,
  ]);
});

test('a test credential in the code is a violation', () => {
  expect(checkBundle({ code: 'signIn("ana@example.com")' })).toEqual([
    'contains the test credential ana@example.com',
  ]);
});

test('exactly 3,200,000 bytes are accepted', () => {
  expect(checkBundle({ code: 'a'.repeat(3_200_000) })).toEqual([]);
});

test('the size limit counts bytes, not characters', () => {
  expect(checkBundle({ code: 'ô'.repeat(1_600_001) })).toEqual([
    'has 3200002 bytes; the limit is 3200000',
  ]);
});
