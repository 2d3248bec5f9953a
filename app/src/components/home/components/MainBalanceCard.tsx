import type { Balance, Home } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { AppNavigation } from '../../../navigation/routes';
import { pressedStyle, spacing } from '../../../theme';
import { BalanceActionButton, useBalanceTexts } from '../../balance';
import { AppText, Card, LargeAmount, StatusBadge } from '../../ui';
import { BalanceLabel } from './BalanceLabel';
import { BalanceProgress } from './BalanceProgress';
import { PersonalLimitCaption } from './PersonalLimitCaption';

interface MainBalanceCardProps {
  home: Home;
  balance: Balance;
}

export function MainBalanceCard({ home, balance }: MainBalanceCardProps) {
  const { t } = useTranslation('home');
  const navigation = useNavigation<AppNavigation>();
  const { label, restriction } = useBalanceTexts(home, balance);
  const { type, blockedReason } = balance;

  return (
    <Card prominent style={styles.card}>
      <Pressable
        role="button"
        accessibilityHint={t('explanationHint')}
        onPress={() => navigation.navigate('BalanceDetail', { type })}
        style={({ pressed }) => [styles.summary, pressed && pressedStyle]}
      >
        <BalanceLabel label={label} />
        <LargeAmount
          cents={balance.availableCents}
          color={blockedReason ? 'secondaryText' : 'text'}
        />
        <PersonalLimitCaption balance={balance} />
        {!restriction && <BalanceProgress home={home} balance={balance} />}
        {/* A pause affects everything on Home, which has its own banner for it. */}
        {restriction && blockedReason !== 'BENEFITS_PAUSED' && (
          <View style={styles.restriction}>
            <StatusBadge
              label={restriction.title}
              tone={restriction.tone}
              icon={restriction.icon}
            />
            <AppText variant="detail">{restriction.message}</AppText>
          </View>
        )}
      </Pressable>
      <BalanceActionButton home={home} balance={balance} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { gap: spacing.sm },
  restriction: { gap: spacing.xs },
});
