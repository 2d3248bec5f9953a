import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Card, Divider, NavigationRow } from '../../ui';

interface BillActionsCardProps {
  onMarkPaid: () => void;
  onEdit: () => void;
}

export function BillActionsCard({ onMarkPaid, onEdit }: BillActionsCardProps) {
  const { t } = useTranslation('bills');
  return (
    <Card>
      <NavigationRow
        icon={CircleCheck}
        label={t('markPaid.action')}
        description={t('markPaid.description')}
        onPress={onMarkPaid}
      />
      <Divider />
      <NavigationRow
        icon={Pencil}
        label={t('editor.editTitle')}
        onPress={onEdit}
      />
    </Card>
  );
}
