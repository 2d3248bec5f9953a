import type { SecurityHold } from '@folego/core';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import { RequestError } from '../../../services/requestError';
import { Banner } from '../../ui';

interface SecurityHoldBannerProps {
  hold: SecurityHold;
}

/** Shows in advance the refusal that the screen's action would get. */
export function SecurityHoldBanner({ hold }: SecurityHoldBannerProps) {
  const translateError = useErrorTranslator();
  return (
    <Banner
      tone="warning"
      icon={ShieldAlert}
      message={translateError(new RequestError('SECURITY_HOLD', 422, hold))}
    />
  );
}
