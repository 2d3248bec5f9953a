import { createI18n } from './createI18n';
import * as english from './en';
import * as portuguese from './pt-BR';

/** Replaces each text in `resource` with the sorted names of its placeholders. */
function extractPlaceholders(resource) {
  if (typeof resource === 'string')
    return [...new Set(resource.match(/{{\w+}}/g))].sort();
  return Object.fromEntries(
    Object.entries(resource)
      // Date patterns use different parts in each language.
      .filter(([key]) => key !== 'dates')
      .map(([key, value]) => [key, extractPlaceholders(value)])
  );
}

test.each([
  ['pt-BR', 'Início'],
  ['pt-PT', 'Início'],
  ['es-VE', 'Início'],
  ['', 'Início'],
  ['en', 'Home'],
  ['en-US', 'Home'],
  ['en_BR', 'Home'],
])('the device locale "%s" names the first tab %s', (locale, expectedText) => {
  expect(createI18n(locale).t('routes.Home')).toBe(expectedText);
});

test('interpolated values are not HTML-escaped', () => {
  const text = createI18n('en').t('profile:credentials.savedMessage', {
    email: "d'avila@example.com",
  });
  expect(text).toBe("You can now also sign in with d'avila@example.com.");
});

test('each English text has the placeholders of its Portuguese text', () => {
  expect(extractPlaceholders(english)).toEqual(extractPlaceholders(portuguese));
});
