import { useHome } from '../../hooks/useHome';
import type { AppScreenProps } from '../../navigation/routes';
import { QueryPlaceholder, Screen } from '../ui';
import { BillOverview } from './components/BillOverview';
import { MissingBillScreen } from './components/MissingBillScreen';
import { useBills } from './hooks/useBills';

export function PayBillScreen({ route }: AppScreenProps<'PayBill'>) {
  const homeQuery = useHome();
  const billsQuery = useBills();
  const bill = billsQuery.data?.bills.find(
    ({ id }) => id === route.params.billId
  );

  if (bill && homeQuery.data) {
    // A pressed alert can replace billId, and a typed line must not carry over to another bill.
    return (
      <BillOverview
        key={bill.id}
        bill={bill}
        home={homeQuery.data}
        homeQuery={homeQuery}
      />
    );
  }
  const isListCurrent =
    billsQuery.isSuccess && billsQuery.fetchStatus === 'idle';
  if (!bill && isListCurrent) return <MissingBillScreen />;
  return (
    <Screen>
      <QueryPlaceholder query={bill ? homeQuery : billsQuery} />
    </Screen>
  );
}
