import { emailSchema } from '@folego/core';
import { useState } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useApi } from '../../../hooks/useApi';
import { hasErrorCode } from '../../../services/requestError';
import {
  useValidatedForm,
  validateEmail,
  validateNewPassword,
} from '../../auth';

export function useCredentialsForm() {
  const api = useApi();
  const { data: account, refetch: refetchAccount } = useAccount();
  const [needsSmsVerification, setNeedsSmsVerification] = useState(false);
  const [savedEmail, setSavedEmail] = useState<string | null>(null);

  const form = useValidatedForm({
    initialValues: { email: account?.email ?? '', password: '' },
    validators: { email: validateEmail, password: validateNewPassword },
    onSubmit: async (body) => {
      try {
        await api.callEndpoint('setCredentials', { body });
        setSavedEmail(emailSchema.parse(body.email));
        void refetchAccount();
      } catch (error) {
        if (!hasErrorCode(error, 'SMS_VERIFICATION_REQUIRED')) throw error;
        setNeedsSmsVerification(true);
      }
    },
  });

  const smsVerificationProps = {
    visible: needsSmsVerification,
    onCancel: () => setNeedsSmsVerification(false),
    onVerified: () => {
      setNeedsSmsVerification(false);
      form.submitForm();
    },
  };

  return {
    ...form,
    savedEmail,
    smsVerificationProps,
    securityHold: account?.securityHold,
  };
}
