import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { errors } from '../locales/pt-BR/errors';
import { RequestError } from '../services/requestError';
import { useDateFormatter } from './useDateFormatter';

function isTranslatedCode(value: unknown): value is keyof typeof errors {
  return typeof value === 'string' && Object.hasOwn(errors, value);
}

/** Returns a function that turns a thrown value or an error code into text for the user. */
export function useErrorTranslator(): (errorOrCode: unknown) => string {
  const { t } = useTranslation(['errors', 'auth']);
  const { formatDateTime } = useDateFormatter();
  return useCallback(
    (errorOrCode) => {
      const error = errorOrCode instanceof RequestError ? errorOrCode : null;
      const holdUntil = error?.details.holdUntil;
      if (holdUntil)
        return t('auth:securityHold', { time: formatDateTime(holdUntil) });
      const code = error?.code ?? errorOrCode;
      return t(isTranslatedCode(code) ? code : 'UNKNOWN_ERROR');
    },
    [t, formatDateTime]
  );
}
