import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { TextField, TextLink } from '../../ui';
import type { SmsCodeForm } from '../hooks/useSmsCodeForm';
import { SMS_CODE_MASK } from '../utils/masks';

interface SmsCodeFieldProps {
  form: SmsCodeForm;
}

export function SmsCodeField({ form }: SmsCodeFieldProps) {
  const { t } = useTranslation('auth');
  const { requestStatus, resendDelaySeconds } = form;
  return (
    <>
      <TextField
        label={t('code.label')}
        value={form.code}
        error={form.errorMessage}
        hint={t(requestStatus === 'success' ? 'code.sentHint' : 'code.hint')}
        isCode
        mask={SMS_CODE_MASK}
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        autoFocus
        onChangeText={form.changeCode}
      />
      <TextLink
        label={
          resendDelaySeconds > 0
            ? t('code.resendDelay', { seconds: resendDelaySeconds })
            : t('code.resend')
        }
        disabled={resendDelaySeconds > 0 || requestStatus === 'pending'}
        onPress={form.resendCode}
      />
    </>
  );
}
