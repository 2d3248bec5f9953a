import { formatPhone } from '@folego/core';
import { useQuery } from '@tanstack/react-query';
import { findSmsCode } from '../../demo/smsCode';
import { devEndpoints } from '../../devEndpoints';
import { CopyButton } from './CopyButton';
import { devApi } from './devApi';
import { Section } from './Section';

export function SmsSection() {
  const { data } = useQuery({
    queryKey: ['sms'],
    queryFn: () => devApi.callEndpoint(devEndpoints.getSmsMessages, {}),
  });
  const message = data?.messages.at(-1);
  const code = message && findSmsCode(message.text);

  return (
    <Section
      title="Latest SMS"
      accessory={
        message && (
          <span className="secondary">to {formatPhone(message.phone)}</span>
        )
      }
    >
      {code && <CopyButton text={code} className="value sms-code" />}
      <p className="secondary" aria-live="polite">
        {message?.text ??
          'Ask for a sign-in code in the app, and it appears here.'}
      </p>
    </Section>
  );
}
