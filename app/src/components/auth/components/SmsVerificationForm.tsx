import { formatPhone, type Account } from '@folego/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../hooks/useSession';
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
  const { replaceTokens } = useSession();
  const form = useSmsCodeForm(account, replaceTokens);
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
