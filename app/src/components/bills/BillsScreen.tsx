import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRefetchOnScreenFocus } from '../../hooks/useRefetchOnScreenFocus';
import type { TabScreenProps } from '../../navigation/routes';
import { NotificationPermissionBanner } from '../alerts';
import {
  EmptyState,
  IconButton,
  OfflineBanner,
  QueryPlaceholder,
  RefreshFailedBanner,
  Screen,
  ScreenTitle,
} from '../ui';
import { BillList } from './components/BillList';
import {
  DeleteBillModal,
  type DeletionTarget,
} from './components/DeleteBillModal';
import { DraftList } from './components/DraftList';
import { PaidBillList } from './components/PaidBillList';
import { useBillDrafts, usePendingDrafts } from './hooks/useBillDrafts';
import { useBills } from './hooks/useBills';

export function BillsScreen({ navigation }: TabScreenProps<'Bills'>) {
  const { t } = useTranslation('bills');
  const { formatDateTime } = useDateFormatter();
  const query = useBills();
  useRefetchOnScreenFocus(query.refetch);
  const drafts = useBillDrafts();
  const pendingIds = usePendingDrafts().map(({ id }) => id);
  const paidBills = query.data?.recentlyPaidBills ?? [];
  const [deletionTarget, setDeletionTarget] = useState<DeletionTarget | null>(
    null
  );
  const dateTime = formatDateTime(new Date(query.dataUpdatedAt).toISOString());
  const openNewBill = () => navigation.navigate('BillEditor');
  const closeDeletion = () => setDeletionTarget(null);

  function renderBills() {
    if (!query.data) return <QueryPlaceholder query={query} />;
    const bills = query.data.bills.filter(({ id }) => !pendingIds.includes(id));
    if (bills.length === 0 && drafts.length === 0) {
      return (
        <EmptyState
          icon={ReceiptText}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('add'), onPress: openNewBill }}
        />
      );
    }
    return (
      <BillList
        bills={bills}
        fetchedDate={query.data.today}
        onDelete={setDeletionTarget}
      />
    );
  }

  return (
    <Screen variant="tab" onRefresh={query.refetch}>
      <ScreenTitle
        title={t('title')}
        action={
          <IconButton
            icon={Plus}
            label={t('editor.newTitle')}
            filled
            onPress={openNewBill}
          />
        }
      />
      {query.data && <OfflineBanner message={t('offline', { dateTime })} />}
      <RefreshFailedBanner query={query} />
      <NotificationPermissionBanner />
      {drafts.length > 0 && (
        <DraftList drafts={drafts} onDelete={setDeletionTarget} />
      )}
      {renderBills()}
      {paidBills.length > 0 && <PaidBillList bills={paidBills} />}
      {deletionTarget && (
        <DeleteBillModal
          target={deletionTarget}
          onDeleted={closeDeletion}
          onCancel={closeDeletion}
        />
      )}
    </Screen>
  );
}
