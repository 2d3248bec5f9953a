import { groupBills, sumAmounts, type Bill } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday';
import type { AppNavigation } from '../../../navigation/routes';
import { queryKeys } from '../../../services/queryKeys';
import { AppText } from '../../ui';
import { BillItem } from './BillItem';
import { BillSection } from './BillSection';
import type { DeletionTarget } from './DeleteBillModal';
import { DueDateText } from './DueDateText';

interface BillListProps {
  bills: Bill[];
  /** The list's `today`. */
  fetchedDate: string;
  onDelete: (target: DeletionTarget) => void;
}

export function BillList({ bills, fetchedDate, onDelete }: BillListProps) {
  const { t } = useTranslation('bills');
  const navigation = useNavigation<AppNavigation>();
  const today = useToday(fetchedDate, queryKeys.bills);

  function renderBill(bill: Bill) {
    const { id, payee, status, recurrence } = bill;
    const deletion = {
      label: t('billDeletion.shortAction'),
      onDelete: () => onDelete({ id, payee }),
    };
    return (
      <BillItem
        key={id}
        fields={bill}
        onPress={() => navigation.navigate('PayBill', { billId: id })}
        deletion={status === 'paying' ? undefined : deletion}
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
