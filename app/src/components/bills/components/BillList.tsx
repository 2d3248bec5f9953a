import { groupBills, sumAmounts, type Bill } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../../navigation/routes';
import { AppText } from '../../ui';
import { BillItem } from './BillItem';
import { BillSection } from './BillSection';
import type { DeletionTarget } from './DeleteBillModal';
import { DueDateText } from './DueDateText';

interface BillListProps {
  bills: Bill[];
  today: string;
  onDelete: (target: DeletionTarget) => void;
}

export function BillList({ bills, today, onDelete }: BillListProps) {
  const { t } = useTranslation('bills');
  const navigation = useNavigation<AppNavigation>();

  function renderBill(bill: Bill) {
    const { id, payee, status, recurrence } = bill;
    const requestDeletion = () => onDelete({ id, payee, isDraft: false });
    return (
      <BillItem
        key={id}
        fields={bill}
        onPress={() => navigation.navigate('PayBill', { billId: id })}
        deleteLabel={t('billDeletion.shortAction')}
        onDelete={status === 'paying' ? undefined : requestDeletion}
      >
        <AppText variant="detail">
          <DueDateText bill={bill} today={today} format="medium" />
          {recurrence === 'monthly' && ` · ${t('monthly')}`}
        </AppText>
      </BillItem>
    );
  }

  return groupBills(bills, today).map((group) => (
    <BillSection
      key={group.name}
      title={t(`groups.${group.name}`)}
      totalCents={sumAmounts(group.bills)}
    >
      {group.bills.map(renderBill)}
    </BillSection>
  ));
}
