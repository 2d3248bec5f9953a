import { cpfSchema, phoneSchema } from '@folego/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Masks } from 'react-native-mask-input';
import { useApi } from '../../hooks/useApi';
import type { AuthScreenProps } from '../../navigation/routes';
import {
  AppText,
  Button,
  InlineError,
  OfflineBanner,
  Screen,
  TextField,
} from '../ui';
import { SupportLink } from './components/SupportLink';
import { useValidatedForm } from './hooks/useValidatedForm';
import { selectPhoneMask } from './utils/masks';
import { validateCpf, validatePhone } from './utils/validators';

export function SmsSignInScreen({ navigation }: AuthScreenProps<'SmsSignIn'>) {
  const { t } = useTranslation('auth');
  const api = useApi();
  const phoneInputRef = useRef<TextInput>(null);
  const form = useValidatedForm({
    initialValues: { cpf: '', phone: '' },
    validators: { cpf: validateCpf, phone: validatePhone },
    onSubmit: async ({ cpf, phone }) => {
      const identity = {
        cpf: cpfSchema.parse(cpf),
        phone: phoneSchema.parse(phone),
      };
      await api.callEndpoint('requestSmsCode', { body: identity });
      navigation.navigate('SmsCode', identity);
    },
  });

  return (
    <Screen
      footer={
        <>
          <InlineError message={form.submitError} centered />
          <Button
            label={t('sms.submit')}
            busy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <OfflineBanner message={t('offline')} />
      <AppText color="secondaryText">{t('sms.instructions')}</AppText>
      <TextField
        {...form.getFieldProps('cpf')}
        label={t('fields.cpf')}
        mask={Masks.BRL_CPF}
        placeholder="000.000.000-00"
        inputMode="numeric"
        autoFocus
        submitBehavior="submit"
        onSubmitEditing={() => phoneInputRef.current?.focus()}
      />
      <TextField
        {...form.getFieldProps('phone')}
        ref={phoneInputRef}
        label={t('fields.phone')}
        hint={t('sms.phoneHint')}
        mask={selectPhoneMask}
        placeholder="(00) 00000-0000"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={form.submitForm}
      />
      <SupportLink />
    </Screen>
  );
}
