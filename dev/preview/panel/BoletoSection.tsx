import { formatMoney } from '@folego/core';
import { DEMO_BOLETOS } from '../../demo/boletos';
import type { DeviceStandIn } from '../../standIns/device';
import { CopyButton } from './CopyButton';
import { Section } from './Section';

export function BoletoSection({
  camera,
}: {
  camera?: DeviceStandIn['camera'];
}) {
  return (
    <Section title="Synthetic boletos">
      {DEMO_BOLETOS.map(({ payee, amountCents, line, barcode }) => (
        <div className="row" key={line}>
          <p className="expanding">
            {payee}{' '}
            <span className="secondary">{formatMoney(amountCents)}</span>
          </p>
          <CopyButton text={line} label="Copy" className="action" />
          <button
            className="action"
            disabled={!camera?.isOpen()}
            onClick={() => camera?.readBarcode(barcode)}
          >
            Scan
          </button>
        </div>
      ))}
      <p className="secondary">Scan works while the app's camera is open.</p>
    </Section>
  );
}
