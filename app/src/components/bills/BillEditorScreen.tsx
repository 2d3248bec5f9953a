import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHome } from '../../hooks/useHome';
import { useServices } from '../../hooks/useServices';
import type { AppScreenProps } from '../../navigation/routes';
import { QueryPlaceholder, Screen, useHeaderTitle } from '../ui';
import { BillForm } from './components/BillForm';
import { MissingBillScreen } from './components/MissingBillScreen';
import { useBillDrafts } from './hooks/useBillDrafts';
import type { EditorSource } from './hooks/useBillEditor';
import { useBills } from './hooks/useBills';

export function BillEditorScreen({ route }: AppScreenProps<'BillEditor'>) {
  const billId = route.params?.billId;
  const { t } = useTranslation('bills');
  useHeaderTitle(t(billId ? 'editor.editTitle' : 'editor.newTitle'));
  const { generateUuid } = useServices();
  const homeQuery = useHome();
  const billList = useBills().data;
  const drafts = useBillDrafts();

  function findSource(): EditorSource | undefined {
    if (!billId) return { id: generateUuid() };
    const draft = drafts.find(({ id }) => id === billId);
    if (draft) return draft;
    const bill = billList?.bills.find(({ id }) => id === billId);
    return bill && { id: billId, fields: bill };
  }
  // Read once, so that no refetch or sync replaces the form while the employee types.
  const [source] = useState(findSource);
  const today = homeQuery.data?.today ?? billList?.today;

  if (!source) return <MissingBillScreen />;
  if (!today) {
    return (
      <Screen>
        <QueryPlaceholder query={homeQuery} />
      </Screen>
    );
  }
  return <BillForm source={source} today={today} />;
}
