import { NavigationContainer } from '@react-navigation/native';
import { AlertSync } from '../components/alerts';
import { BillDraftSync } from '../components/bills';
import { ReminderCleanup } from '../components/employment';
import { AccountPlaceholderScreen } from '../components/profile';
import { StoredRequestRecovery } from '../components/withdrawal';
import { useAccount } from '../hooks/useAccount';
import { AppStack } from './AppStack';
import { navigationTheme } from './navigationTheme';

export function AppNavigator() {
  const accountQuery = useAccount();
  if (!accountQuery.data)
    return <AccountPlaceholderScreen query={accountQuery} />;

  const { employment } = accountQuery.data;
  return (
    // The key closes every screen of the previous employment when the link changes.
    <NavigationContainer key={employment?.id} theme={navigationTheme}>
      <AppStack isLinked={employment !== null} />
      {employment ? (
        <>
          <StoredRequestRecovery />
          <BillDraftSync />
          <AlertSync />
        </>
      ) : (
        <ReminderCleanup />
      )}
    </NavigationContainer>
  );
}
