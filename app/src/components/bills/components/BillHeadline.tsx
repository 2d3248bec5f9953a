import type { Bill } from '@folego/core';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText, LargeAmount } from '../../ui';
import { DueDateText } from './DueDateText';

interface BillHeadlineProps {
  bill: Bill;
  today: string;
}

export function BillHeadline({ bill, today }: BillHeadlineProps) {
  return (
    <View accessible style={styles.headline}>
      <AppText variant="heading" centered>
        {bill.payee}
      </AppText>
      <LargeAmount cents={bill.amountCents} centered />
      <AppText variant="detail" centered>
        <DueDateText bill={bill} today={today} format="long" />
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs, marginBottom: spacing.sm },
});
