import type { Home } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText, Card } from '../../ui';
import { BalanceTile } from './BalanceTile';
import { MainBalanceCard } from './MainBalanceCard';

interface BalanceListProps {
  home: Home;
}

export function BalanceList({ home }: BalanceListProps) {
  const { t } = useTranslation('home');
  const [mainBalance, ...otherBalances] = home.balances;

  if (!mainBalance) {
    return (
      <Card title={t('noBenefits.title')}>
        <AppText variant="detail">{t('noBenefits.message')}</AppText>
      </Card>
    );
  }
  return (
    <>
      <MainBalanceCard home={home} balance={mainBalance} />
      {otherBalances.length > 0 && (
        <View style={styles.tiles}>
          {otherBalances.map((balance) => (
            <BalanceTile key={balance.type} home={home} balance={balance} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
