import { formatMoney } from '@folego/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText, SplitRow } from '../../ui';

interface BillSectionProps {
  title: string;
  totalCents?: number;
  children: ReactNode;
}

export function BillSection({ title, totalCents, children }: BillSectionProps) {
  return (
    <View style={styles.section}>
      <SplitRow>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {totalCents !== undefined && (
          <AppText variant="detail">{formatMoney(totalCents)}</AppText>
        )}
      </SplitRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.sm },
  title: { flexShrink: 1 },
});
