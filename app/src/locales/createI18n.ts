import { createInstance, type i18n } from 'i18next';
import * as english from './en';
import * as portuguese from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof portuguese;
  }
}

/** Uses English if `deviceLocale` is English, and Brazilian Portuguese otherwise. */
export function createI18n(deviceLocale: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: /^en([-_]|$)/i.test(deviceLocale) ? 'en' : 'pt-BR',
    fallbackLng: 'pt-BR',
    resources: { 'pt-BR': { ...portuguese }, 'en': { ...english } },
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
