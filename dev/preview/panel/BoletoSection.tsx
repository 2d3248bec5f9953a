import { formatMoney } from '@folego/core';
import { useState } from 'react';
import {
  BOLETO_TEMPLATES,
  buildBoleto,
  type BoletoTemplate,
} from '../../demo/boletos';
import { getDemoDate } from '../../demo/timeZone';
import type { DeviceStandIn } from '../../standIns/device';
import { CopyButton } from './CopyButton';
import { Section } from './Section';
import { useServerState } from './hooks/useServerState';

interface BoletoSectionProps {
  camera?: DeviceStandIn['camera'];
}

interface BoletoRowProps extends BoletoSectionProps {
  template: BoletoTemplate;
  today: string;
}

function BoletoRow({ camera, template, today }: BoletoRowProps) {
  const [serialNumber, setSerialNumber] = useState(Date.now);
  const { line, barcode } = buildBoleto(template, today, serialNumber);
  const renewBoleto = () => setSerialNumber(Date.now());

  function scanBoleto() {
    camera?.readBarcode(barcode);
    renewBoleto();
  }

  return (
    <div className="row">
      <p className="expanding">
        {template.payee}{' '}
        <span className="secondary">{formatMoney(template.amountCents)}</span>
      </p>
      <CopyButton
        text={line}
        label="Copy"
        className="action"
        onCopy={renewBoleto}
      />
      <button
        className="action"
        disabled={!camera?.isOpen()}
        onClick={scanBoleto}
      >
        Scan
      </button>
    </div>
  );
}

export function BoletoSection({ camera }: BoletoSectionProps) {
  const { data } = useServerState();

  return (
    <Section title="Synthetic boletos">
      {data &&
        BOLETO_TEMPLATES.map((template) => (
          <BoletoRow
            key={template.payee}
            camera={camera}
            template={template}
            today={getDemoDate(data.now)}
          />
        ))}
      <p className="secondary">
        Each use gives a new boleto. Scan works while the app's camera is open.
      </p>
    </Section>
  );
}
