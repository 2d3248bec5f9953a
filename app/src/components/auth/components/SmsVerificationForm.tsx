import { formatPhone, type Account } from '@folego/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../hooks/useApi';
import { AppText, Button } from '../../ui';
import { useSmsCodeForm } from '../hooks/useSmsCodeForm';
import { SmsCodeField } from './SmsCodeField';

interface SmsVerificationFormProps {
  account: Account;
  onVerified: () => void;
}

export function SmsVerificationForm({
  account,
  onVerified,
}: SmsVerificationFormProps) {
  const { t } = useTranslation('auth');
  const api = useApi();
  const form = useSmsCodeForm(account, (code) =>
    api.callEndpoint('stepUpSession', { body: { code } })
  );
  const { requestCode, isVerified } = form;

  useEffect(() => requestCode(), [requestCode]);

  // An effect does not run after unmount, so cancelling during the request cannot resume a payment.
  const reportVerification = useEffectEvent(onVerified);
  useEffect(() => {
    if (isVerified) reportVerification();
  }, [isVerified]);

  return (
    <>
      <AppText color="secondaryText">
        {t('verification.message', { phone: formatPhone(account.phone) })}
      </AppText>
      <SmsCodeField form={form} />
      <Button
        label={t('verification.submit')}
        busy={form.isVerifying}
        onPress={form.submitCode}
      />
    </>
  );
}
