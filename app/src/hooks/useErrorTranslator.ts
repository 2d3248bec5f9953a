import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { errors } from '../locales/pt-BR/errors';
import { RequestError } from '../services/requestError';

function isTranslatedCode(value: unknown): value is keyof typeof errors {
  return typeof value === 'string' && Object.hasOwn(errors, value);
}

/** Returns a function that turns a thrown value or an error code into text for the user. */
export function useErrorTranslator(): (errorOrCode: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (errorOrCode) => {
      const code =
        errorOrCode instanceof RequestError ? errorOrCode.code : errorOrCode;
      return t(isTranslatedCode(code) ? code : 'UNKNOWN_ERROR');
    },
    [t]
  );
}
