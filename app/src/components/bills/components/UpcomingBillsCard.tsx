import { formatMoney, type UpcomingBill } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useToday } from '../../../hooks/useToday';
import type { TabScreenProps } from '../../../navigation/routes';
import { queryKeys } from '../../../services/queryKeys';
import { pressedStyle, sizes, spacing } from '../../../theme';
import { AppText, Card, TextLink } from '../../ui';
import { useStoredDrafts } from '../hooks/useBillDrafts';
import { undoDiscardedDrafts } from '../utils/draftStorage';
import { DueDateText } from './DueDateText';

interface UpcomingBillsCardProps {
  bills: UpcomingBill[];
  today: string;
}

export function UpcomingBillsCard({
  bills: fetchedBills,
  today: fetchedDate,
}: UpcomingBillsCardProps) {
  const { t } = useTranslation('bills');
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const today = useToday(fetchedDate, queryKeys.home);
  const bills = undoDiscardedDrafts(fetchedBills, useStoredDrafts());

  if (bills.length === 0) {
    return (
      <Card title={t('upcoming.title')}>
        <AppText variant="detail">{t('empty.message')}</AppText>
        <TextLink
          label={t('add')}
          compact
          onPress={() => navigation.navigate('BillEditor')}
        />
      </Card>
    );
  }
  return (
    <Card
      title={t('upcoming.title')}
      action={
        <TextLink
          label={t('upcoming.showAll')}
          compact
          onPress={() => navigation.navigate('Bills')}
        />
      }
    >
      <View style={styles.list}>
        {bills.map((bill) => (
          <Pressable
            key={bill.id}
            role="button"
            onPress={() => navigation.navigate('PayBill', { billId: bill.id })}
            style={({ pressed }) => [styles.row, pressed && pressedStyle]}
          >
            <AppText variant="detail" style={styles.description}>
              <AppText variant="detail" color="text">
                {bill.payee}
              </AppText>
              {' · '}
              <DueDateText bill={bill} today={today} format="short" />
            </AppText>
            <AppText variant="label">{formatMoney(bill.amountCents)}</AppText>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The last row's touch target extends into the card's padding.
  list: { marginBottom: -spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  description: { flexGrow: 1, flexBasis: '50%' },
});
