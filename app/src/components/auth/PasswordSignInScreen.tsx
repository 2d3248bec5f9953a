import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useApi } from '../../hooks/useApi';
import type { AuthScreenProps } from '../../navigation/routes';
import {
  AppText,
  Button,
  Card,
  InlineError,
  OfflineBanner,
  Screen,
  TextLink,
} from '../ui';
import { EmailField } from './components/EmailField';
import { PasswordField } from './components/PasswordField';
import { SupportLink } from './components/SupportLink';
import { useSignIn } from './hooks/useSignIn';
import { useValidatedForm } from './hooks/useValidatedForm';
import { validateEmail, validatePassword } from './utils/validators';

export function PasswordSignInScreen({
  navigation,
}: AuthScreenProps<'PasswordSignIn'>) {
  const { t } = useTranslation('auth');
  const api = useApi();
  const { signIn } = useSignIn();
  const passwordInputRef = useRef<TextInput>(null);
  const form = useValidatedForm({
    initialValues: { email: '', password: '' },
    validators: { email: validateEmail, password: validatePassword },
    onSubmit: (body) =>
      api.callEndpoint('signInWithPassword', { body }).then(signIn),
    errorTexts: { SMS_VERIFICATION_REQUIRED: t('password.ambiguous') },
  });

  return (
    <Screen
      footer={
        <>
          <InlineError message={form.submitError} centered />
          <Button
            label={t('signIn')}
            busy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <OfflineBanner message={t('offline')} />
      <EmailField
        {...form.getFieldProps('email')}
        autoFocus
        onSubmitEditing={() => passwordInputRef.current?.focus()}
      />
      <PasswordField
        {...form.getFieldProps('password')}
        ref={passwordInputRef}
        label={t('fields.password')}
        autoComplete="current-password"
        onSubmitEditing={form.submitForm}
      />
      <Card title={t('password.forgottenTitle')}>
        <AppText variant="detail">{t('password.forgottenMessage')}</AppText>
        <TextLink
          label={t('password.useSms')}
          compact
          onPress={() => navigation.navigate('SmsSignIn')}
        />
      </Card>
      <SupportLink />
    </Screen>
  );
}
