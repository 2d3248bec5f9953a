import { formatMoney, type BillCategory, type BillFields } from '@folego/core';
import type { LucideIcon } from 'lucide-react-native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';
import { AppText } from '../../ui';
import { SwipeToDelete } from './SwipeToDelete';

const CATEGORY_ICONS: Record<BillCategory, LucideIcon> = {
  housing: House,
  utilities: Zap,
  phone: Smartphone,
  education: GraduationCap,
  other: ReceiptText,
};

interface BillItemProps {
  fields: BillFields;
  onPress: () => void;
  /** Undefined for a bill that cannot be deleted. */
  deletion?: { label: string; onDelete: () => void };
  /** The status below the payee. */
  children: ReactNode;
}

export function BillItem({
  fields,
  onPress,
  deletion,
  children,
}: BillItemProps) {
  // Releasing a swipe must not count as a press.
  const [isSwiping, setIsSwiping] = useState(false);
  const Icon = CATEGORY_ICONS[fields.category];
  const row = (
    <Pressable
      role="button"
      accessibilityActions={
        deletion && [{ name: 'delete', label: deletion.label }]
      }
      onAccessibilityAction={() => deletion?.onDelete()}
      disabled={isSwiping}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.item, pressed && styles.pressedItem]}
    >
      <Icon size={sizes.icon} color={colors.accent} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="heading" numberOfLines={2} style={styles.payee}>
            {fields.payee}
          </AppText>
          <AppText variant="heading">{formatMoney(fields.amountCents)}</AppText>
        </View>
        {children}
      </View>
    </Pressable>
  );
  if (!deletion) return row;

  return (
    <SwipeToDelete {...deletion} onSwipingChange={setIsSwiping}>
      {row}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  // Opaque, because the delete action is rendered behind the row.
  pressedItem: { backgroundColor: colors.divider },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  payee: { flexGrow: 1, flexBasis: '45%' },
});
