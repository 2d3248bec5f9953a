import {
  countMonthsWorked,
  getLastRequestDate,
  type Balance,
  type Home,
} from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { AppNavigation } from '../../../navigation/routes';
import { pressedStyle, spacing } from '../../../theme';
import { useDateFormatter } from '../../../utils/useDateFormatter';
import { BalanceActionButton } from '../../balance/components/BalanceActionButton';
import { useBalanceTexts } from '../../balance/hooks/useBalanceTexts';
import {
  AppText,
  Card,
  LargeAmount,
  ProgressBar,
  SplitRow,
  StatusBadge,
} from '../../ui';
import { useBalanceCaption } from '../hooks/useBalanceCaption';
import { BalanceLabel } from './BalanceLabel';

interface MainBalanceCardProps {
  home: Home;
  balance: Balance;
}

export function MainBalanceCard({ home, balance }: MainBalanceCardProps) {
  const { t } = useTranslation('home');
  const navigation = useNavigation<AppNavigation>();
  const { formatDayAndMonth } = useDateFormatter();
  const { label, restriction } = useBalanceTexts(home, balance);
  const caption = useBalanceCaption(home, balance);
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
        {type === 'salary' && (
          <ProgressBar
            value={home.workDays.daysWorked}
            max={home.workDays.daysInMonth}
          />
        )}
        {type === 'thirteenth' && (
          <ProgressBar value={countMonthsWorked(home)} max={12} />
        )}
        {!restriction && (
          <SplitRow>
            <AppText variant="detail" style={styles.caption}>
              {caption}
            </AppText>
            {home.agreement.benefits.includes(type) && (
              <AppText variant="detail">
                {t('requestBy', {
                  date: formatDayAndMonth(getLastRequestDate(home)),
                })}
              </AppText>
            )}
          </SplitRow>
        )}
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
  caption: { flexShrink: 1 },
  restriction: { gap: spacing.xs },
});
