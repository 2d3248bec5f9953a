import { NavigationContainer } from '@react-navigation/native';
import { AlertSync } from '../components/alerts';
import { BillDraftSync, usePendingDrafts } from '../components/bills';
import { ReminderCleanup } from '../components/employment';
import { AccountPlaceholderScreen } from '../components/profile';
import { InterruptedRequestRedirect } from '../components/withdrawal';
import { useAccount } from '../hooks/useAccount';
import { AppStack } from './AppStack';
import { navigationTheme } from './navigationTheme';

export function AppNavigator() {
  const accountQuery = useAccount();
  const billDrafts = usePendingDrafts();
  if (!accountQuery.data)
    return <AccountPlaceholderScreen query={accountQuery} />;

  const { employment } = accountQuery.data;
  return (
    // The key closes every screen of the previous employment when the link changes.
    <NavigationContainer key={employment?.id} theme={navigationTheme}>
      <AppStack isLinked={employment !== null} />
      {employment ? (
        <>
          <InterruptedRequestRedirect />
          <BillDraftSync />
          <AlertSync billDrafts={billDrafts} />
        </>
      ) : (
        <ReminderCleanup />
      )}
    </NavigationContainer>
  );
}
