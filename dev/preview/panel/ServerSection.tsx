import { DEMO_TIME_ZONE } from '../../demo/timeZone';
import { devEndpoints } from '../../devEndpoints';
import type { PaymentMode } from '../../standIns/paymentModes';
import { devApi } from './devApi';
import { ProviderActions } from './ProviderActions';
import { Section } from './Section';
import { SelectRow } from './SelectRow';
import { useServerState } from './hooks/useServerState';

const PAYMENT_MODE_LABELS: Record<PaymentMode, string> = {
  accepting: 'Accepting',
  slow: 'Slow (150 s)',
  refusing: 'Refusing',
  unreachable: 'Unreachable',
};

const CLOCK_FORMAT = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: DEMO_TIME_ZONE,
});

export function ServerSection() {
  const { data, isError, refetch } = useServerState();

  async function setPaymentMode(mode: PaymentMode) {
    await devApi.callEndpoint(devEndpoints.setPaymentMode, { body: { mode } });
    await refetch();
  }

  return (
    <Section title="Server">
      {isError && (
        <p className="error" role="alert">
          The dev server does not answer. Start it with <code>npm run dev</code>
          .
        </p>
      )}
      {data && !isError && (
        <>
          <p className="row">
            Time in São Paulo{' '}
            <time>{CLOCK_FORMAT.format(new Date(data.now))}</time>
          </p>
          <SelectRow
            label="Payments"
            value={data.mode}
            options={PAYMENT_MODE_LABELS}
            onChange={setPaymentMode}
          />
          <ProviderActions />
        </>
      )}
    </Section>
  );
}
