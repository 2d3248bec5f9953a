import { useTranslation } from 'react-i18next';
import { formatBoletoLine } from '../../../utils/boletoMask';
import { AppText, Card } from '../../ui';
import { CopyLineLink } from './CopyLineLink';

interface BoletoCardProps {
  line: string;
}

export function BoletoCard({ line }: BoletoCardProps) {
  const { t } = useTranslation('bills');
  return (
    <Card title={t('boleto.label')} action={<CopyLineLink line={line} />}>
      <AppText variant="code" color="secondaryText" selectable>
        {formatBoletoLine(line)}
      </AppText>
    </Card>
  );
}
