import { SMS_CODE_LENGTH } from '@folego/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../hooks/useApi';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import { hasErrorCode } from '../../../services/requestError';
import { useCountdown } from './useCountdown';

// A CPF and phone get 5 codes an hour, which repeated taps would use up before the first arrives.
const RESEND_DELAY_SECONDS = 30;

export type SmsCodeForm = ReturnType<typeof useSmsCodeForm>;

export function useSmsCodeForm(
  { cpf, phone }: { cpf: string; phone: string },
  verifyCode: (code: string) => Promise<void>
) {
  const { t } = useTranslation('auth');
  const api = useApi();
  const translateError = useErrorTranslator();
  const { remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const verification = useMutation({
    mutationFn: verifyCode,
    onMutate: () => setErrorMessage(null),
    onError: (error) =>
      setErrorMessage(
        hasErrorCode(error, 'RATE_LIMITED')
          ? t('code.dailyLimitReached')
          : translateError(error)
      ),
  });
  const codeRequest = useMutation({
    mutationFn: () =>
      api.callEndpoint('requestSmsCode', { body: { cpf, phone } }),
    onMutate: () => setErrorMessage(null),
    onError: (error) => setErrorMessage(translateError(error)),
    onSuccess: restartCountdown,
  });

  function submitCode(enteredCode = code) {
    if (enteredCode.length < SMS_CODE_LENGTH)
      setErrorMessage(t('validation.codeIncomplete'));
    else if (!verification.isPending) verification.mutate(enteredCode);
  }

  function changeCode(enteredCode: string) {
    // A seventh digit leaves the code unchanged, and must not spend another attempt.
    if (enteredCode === code) return;
    setCode(enteredCode);
    setErrorMessage(null);
    if (enteredCode.length === SMS_CODE_LENGTH) submitCode(enteredCode);
  }

  return {
    code,
    errorMessage,
    changeCode,
    submitCode,
    isVerifying: verification.isPending,
    isVerified: verification.isSuccess,
    requestCode: codeRequest.mutate,
    resendCode: () =>
      codeRequest.mutate(undefined, { onSuccess: () => setCode('') }),
    requestStatus: codeRequest.status,
    resendDelaySeconds: codeRequest.isError ? 0 : remainingSeconds,
  };
}
