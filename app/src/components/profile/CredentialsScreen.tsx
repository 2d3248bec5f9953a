import { MIN_PASSWORD_LENGTH } from '@folego/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { AppScreenProps } from '../../navigation/routes';
import { EmailField, PasswordField, SmsVerificationModal } from '../auth';
import {
  AppText,
  Button,
  EmptyState,
  InlineError,
  OfflineBanner,
  Screen,
} from '../ui';
import { SecurityHoldBanner } from './components/SecurityHoldBanner';
import { useCredentialsForm } from './hooks/useCredentialsForm';

export function CredentialsScreen({
  navigation,
}: AppScreenProps<'Credentials'>) {
  const { t } = useTranslation('profile');
  const passwordInputRef = useRef<TextInput>(null);
  const form = useCredentialsForm();

  if (form.savedEmail) {
    return (
      <Screen
        footer={
          <Button label={t('credentials.close')} onPress={navigation.goBack} />
        }
      >
        <EmptyState
          icon={CircleCheck}
          title={t('credentials.savedTitle')}
          message={t('credentials.savedMessage', { email: form.savedEmail })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <>
          <InlineError message={form.submitError} centered />
          <Button
            label={t('credentials.submit')}
            busy={form.isSubmitting}
            disabled={Boolean(form.securityHold)}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <OfflineBanner message={t('offline')} />
      {form.securityHold && <SecurityHoldBanner hold={form.securityHold} />}
      <AppText color="secondaryText">{t('credentials.message')}</AppText>
      <EmailField
        {...form.getFieldProps('email')}
        onSubmitEditing={() => passwordInputRef.current?.focus()}
      />
      <PasswordField
        {...form.getFieldProps('password')}
        ref={passwordInputRef}
        label={t('credentials.newPassword')}
        hint={t('credentials.passwordHint', { length: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={form.submitForm}
      />
      <SmsVerificationModal {...form.smsVerificationProps} />
    </Screen>
  );
}
