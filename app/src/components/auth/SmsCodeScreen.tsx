import { formatPhone } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '../../hooks/useApi';
import type { AuthScreenProps } from '../../navigation/routes';
import { AppText, Button, OfflineBanner, Screen, TextLink } from '../ui';
import { SmsCodeField } from './components/SmsCodeField';
import { SupportLink } from './components/SupportLink';
import { useSignIn } from './hooks/useSignIn';
import { useSmsCodeForm } from './hooks/useSmsCodeForm';

export function SmsCodeScreen({
  navigation,
  route,
}: AuthScreenProps<'SmsCode'>) {
  const { t } = useTranslation('auth');
  const api = useApi();
  const { signIn } = useSignIn();
  const form = useSmsCodeForm(route.params, (code) =>
    api
      .callEndpoint('verifySmsCode', { body: { ...route.params, code } })
      .then(signIn)
  );

  return (
    <Screen
      footer={
        <Button
          label={t('signIn')}
          busy={form.isVerifying}
          onPress={form.submitCode}
        />
      }
    >
      <OfflineBanner message={t('offline')} />
      <View>
        <AppText color="secondaryText">{t('code.sentTo')}</AppText>
        <AppText variant="title">{formatPhone(route.params.phone)}</AppText>
        <TextLink label={t('code.changePhone')} onPress={navigation.goBack} />
      </View>
      <SmsCodeField form={form} />
      <SupportLink />
    </Screen>
  );
}
