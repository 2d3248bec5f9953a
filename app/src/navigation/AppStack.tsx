import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import {
  AdvanceConfirmScreen,
  AdvanceRequestScreen,
} from '../components/advance';
import { BalanceDetailScreen } from '../components/balance';
import { BillEditorScreen, PayBillScreen } from '../components/bills';
import {
  EmployerLinkScreen,
  EmploymentSwitchScreen,
} from '../components/employment';
import { ArticleScreen, QuizScreen } from '../components/guidance';
import { PersonalLimitScreen } from '../components/limit';
import { UpcomingPaymentsScreen } from '../components/payments';
import {
  AccountDeletionScreen,
  CredentialsScreen,
  PrivacyScreen,
} from '../components/profile';
import { ReceiptScreen } from '../components/withdrawal';
import { MainTabs } from './MainTabs';
import { stackScreenOptions } from './navigationTheme';
import type { AppStackRoutes } from './routes';

const Stack = createNativeStackNavigator<AppStackRoutes>();

interface AppStackProps {
  isLinked: boolean;
}

export function AppStack({ isLinked }: AppStackProps) {
  const { t } = useTranslation('common');
  return (
    <Stack.Navigator
      initialRouteName={isLinked ? 'MainTabs' : 'EmployerLink'}
      screenOptions={({ route }) => ({
        ...stackScreenOptions,
        title: t(`routes.${route.name}`),
      })}
    >
      <Stack.Screen name="MainTabs" options={{ headerShown: false }}>
        {() => <MainTabs isLinked={isLinked} />}
      </Stack.Screen>
      {isLinked ? (
        <>
          <Stack.Screen name="BalanceDetail" component={BalanceDetailScreen} />
          <Stack.Screen
            name="AdvanceRequest"
            component={AdvanceRequestScreen}
          />
          <Stack.Screen
            name="AdvanceConfirm"
            component={AdvanceConfirmScreen}
          />
          <Stack.Screen
            name="UpcomingPayments"
            component={UpcomingPaymentsScreen}
          />
          <Stack.Screen name="PersonalLimit" component={PersonalLimitScreen} />
          <Stack.Screen name="Receipt" component={ReceiptScreen} />
          <Stack.Screen name="BillEditor" component={BillEditorScreen} />
          <Stack.Screen name="PayBill" component={PayBillScreen} />
          <Stack.Screen
            name="EmploymentSwitch"
            component={EmploymentSwitchScreen}
          />
        </>
      ) : (
        <Stack.Screen
          name="EmployerLink"
          component={EmployerLinkScreen}
          options={{ headerShown: false }}
        />
      )}
      <Stack.Screen name="Quiz" component={QuizScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="Credentials" component={CredentialsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
    </Stack.Navigator>
  );
}
