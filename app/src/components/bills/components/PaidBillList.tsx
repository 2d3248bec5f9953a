import type { PaidBill } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { TabScreenProps } from '../../../navigation/routes';
import { AppText } from '../../ui';
import { BillItem } from './BillItem';
import { BillSection } from './BillSection';
import { MarkUnpaidModal } from './MarkUnpaidModal';

interface PaidBillListProps {
  bills: PaidBill[];
}

export function PaidBillList({ bills }: PaidBillListProps) {
  const { t } = useTranslation('bills');
  const navigation = useNavigation<TabScreenProps<'Bills'>['navigation']>();
  const { formatDayAndMonth } = useDateFormatter();
  const [selectedBill, setSelectedBill] = useState<PaidBill | null>(null);

  function renderBill(bill: PaidBill) {
    const { id, isMarkedPaid, dueDate } = bill;
    const openBill = () =>
      isMarkedPaid ? setSelectedBill(bill) : navigation.navigate('Activity');
    return (
      <BillItem key={id} fields={bill} onPress={openBill}>
        <AppText variant="detail">
          {t(isMarkedPaid ? 'paid.byMark' : 'paid.byPayment', {
            date: formatDayAndMonth(dueDate),
          })}
        </AppText>
        <AppText variant="label" color="accent">
          {t(isMarkedPaid ? 'markUnpaid.action' : 'paid.openActivity')}
        </AppText>
      </BillItem>
    );
  }

  return (
    <BillSection title={t('paid.title')}>
      {bills.map(renderBill)}
      {selectedBill && (
        <MarkUnpaidModal
          bill={selectedBill}
          onClose={() => setSelectedBill(null)}
        />
      )}
    </BillSection>
  );
}
