import { formatMoney, type Balance, type Home } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { AppNavigation } from '../../../navigation/routes';
import { spacing, typography } from '../../../theme';
import { CardAmount, MAX_CARD_AMOUNT_SCALE } from '../../balance';
import { AppText, Card, estimateAmountWidth } from '../../ui';
import { useBalanceCaption } from '../hooks/useBalanceCaption';
import { BalanceLabel } from './BalanceLabel';
import { PersonalLimitCaption } from './PersonalLimitCaption';

interface BalanceTileProps {
  home: Home;
  balance: Balance;
}

export function BalanceTile({ home, balance }: BalanceTileProps) {
  const { t } = useTranslation('balance');
  const navigation = useNavigation<AppNavigation>();
  const { fontScale, width } = useWindowDimensions();
  const caption = useBalanceCaption(home, balance);
  const { type, blockedReason } = balance;
  // A tile takes a row of its own rather than break its amount.
  const contentWidth =
    estimateAmountWidth(
      formatMoney(balance.availableCents),
      typography.subtitle.fontSize * Math.min(fontScale, MAX_CARD_AMOUNT_SCALE)
    ) +
    2 * spacing.lg;
  const minWidth = Math.min(contentWidth, width - 2 * spacing.page);

  return (
    <Card
      onPress={() => navigation.navigate('BalanceDetail', { type })}
      style={[styles.tile, { minWidth }]}
    >
      <BalanceLabel label={t(`names.${type}`)} />
      <CardAmount
        cents={balance.availableCents}
        color={blockedReason ? 'secondaryText' : 'text'}
      />
      <PersonalLimitCaption balance={balance} />
      <AppText variant="detail">{caption}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.xs },
});
