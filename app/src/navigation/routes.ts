import type { AdvanceType, DestinationKind } from '@folego/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type AuthStackRoutes = {
  Welcome: undefined;
  SmsSignIn: undefined;
  SmsCode: { cpf: string; phone: string };
  PasswordSignIn: undefined;
};

export type MainTabRoutes = {
  Home: undefined;
  Bills: undefined;
  Activity: undefined;
  Guidance: undefined;
  Profile: undefined;
};

export type AppStackRoutes = {
  MainTabs: NavigatorScreenParams<MainTabRoutes> | undefined;
  BalanceDetail: { type: AdvanceType };
  AdvanceRequest: { type: AdvanceType };
  AdvanceConfirm: {
    type: AdvanceType;
    amountCents: number;
    destination: DestinationKind;
  };
  UpcomingPayments: undefined;
  PersonalLimit: undefined;
  Receipt: { kind: 'advance' | 'billPayment'; id: string };
  BillEditor: { billId?: string } | undefined;
  PayBill: { billId: string };
  Quiz: undefined;
  Article: { articleId: string };
  EmployerLink: undefined;
  EmploymentSwitch: undefined;
  Credentials: undefined;
  Privacy: undefined;
  AccountDeletion: undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackRoutes> =
  NativeStackScreenProps<AuthStackRoutes, Name>;

export type AppScreenProps<Name extends keyof AppStackRoutes> =
  NativeStackScreenProps<AppStackRoutes, Name>;

export type TabScreenProps<Name extends keyof MainTabRoutes> =
  CompositeScreenProps<
    BottomTabScreenProps<MainTabRoutes, Name>,
    AppScreenProps<keyof AppStackRoutes>
  >;

/** The type argument of `useNavigation` in a component that is not a screen. */
export type AppNavigation = NativeStackNavigationProp<AppStackRoutes>;
