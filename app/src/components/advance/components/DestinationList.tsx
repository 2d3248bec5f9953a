import type { DestinationKind, MaskedDestination } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText, RadioOption } from '../../ui';
import { useWithdrawalTexts } from '../../withdrawal';

interface DestinationListProps {
  destinations: MaskedDestination[];
  selectedKind: DestinationKind;
  onSelect: (kind: DestinationKind) => void;
}

export function DestinationList({
  destinations,
  selectedKind,
  onSelect,
}: DestinationListProps) {
  const { t } = useTranslation('advance');
  const { formatDestination, formatDestinationKind } = useWithdrawalTexts();
  if (destinations.length === 0) return null;

  return (
    <View role="radiogroup" style={styles.list}>
      <AppText variant="heading" role="heading">
        {t('destination.title')}
      </AppText>
      {destinations.map((destination) => (
        <RadioOption
          key={destination.kind}
          label={formatDestinationKind(destination)}
          description={formatDestination(destination)}
          selected={destination.kind === selectedKind}
          onPress={() => onSelect(destination.kind)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
