import type { MaskedDestination } from '@folego/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { IconListItem } from '../../auth';
import { AppText, Card } from '../../ui';
import { useWithdrawalTexts } from '../../withdrawal';

const DESTINATION_ICONS = { pix: KeyRound, bankAccount: Landmark };

interface DestinationsCardProps {
  destinations: MaskedDestination[];
}

export function DestinationsCard({ destinations }: DestinationsCardProps) {
  const { t } = useTranslation('profile');
  const { formatDestination, formatDestinationKind } = useWithdrawalTexts();
  return (
    <Card title={t('destination.title')}>
      {destinations.map((destination) => (
        <IconListItem
          key={destination.kind}
          icon={DESTINATION_ICONS[destination.kind]}
          label={formatDestinationKind(destination)}
          description={formatDestination(destination)}
        />
      ))}
      <AppText variant="detail">
        {t(destinations.length > 0 ? 'destination.hint' : 'destination.empty')}
      </AppText>
    </Card>
  );
}
