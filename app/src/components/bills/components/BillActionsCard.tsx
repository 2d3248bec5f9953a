import type { Bill } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../../navigation/routes';
import { Card, ConfirmationModal, Divider, NavigationRow } from '../../ui';
import { useBillMutation } from '../hooks/useBillMutation';
import { markBillPaid } from '../utils/billOperations';

interface BillActionsCardProps {
  bill: Bill;
}

export function BillActionsCard({ bill }: BillActionsCardProps) {
  const { t } = useTranslation('bills');
  const navigation = useNavigation<AppNavigation>();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useBillMutation(markBillPaid, navigation.goBack);

  return (
    <Card>
      <NavigationRow
        icon={CircleCheck}
        label={t('markPaid.action')}
        description={t('markPaid.description')}
        onPress={() => setIsConfirming(true)}
      />
      <Divider />
      <NavigationRow
        icon={Pencil}
        label={t('editor.editTitle')}
        onPress={() => navigation.navigate('BillEditor', { billId: bill.id })}
      />
      <ConfirmationModal
        visible={isConfirming}
        title={t('markPaid.title', { payee: bill.payee })}
        message={t(`markPaid.messages.${bill.recurrence}`)}
        confirmLabel={t('markPaid.confirm')}
        busy={mutation.isPending}
        error={mutation.errorMessage}
        onConfirm={() => mutation.mutate(bill.id)}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
