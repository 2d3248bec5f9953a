import type { common as portuguese } from '../pt-BR/common';

export const common: typeof portuguese = {
  routes: {
    Welcome: 'Fôlego',
    SmsSignIn: 'Sign in with CPF',
    SmsCode: 'Enter the code',
    PasswordSignIn: 'Sign in with e-mail',
    MainTabs: 'Fôlego',
    Home: 'Home',
    Bills: 'Bills',
    Activity: 'Activity',
    Guidance: 'Guidance',
    Profile: 'Profile',
    BalanceDetail: 'Your balance',
    AdvanceRequest: 'Advance',
    AdvanceConfirm: 'Confirm',
    UpcomingPayments: 'Upcoming payments',
    PersonalLimit: 'My limit',
    Receipt: 'Receipt',
    BillEditor: 'Bill',
    PayBill: 'Pay bill',
    Quiz: 'Your financial profile',
    Article: 'Article',
    EmployerLink: 'Your employer',
    EmploymentSwitch: 'Switch employer',
    Credentials: 'E-mail and password',
    Privacy: 'Data we hold',
    AccountDeletion: 'Delete account',
  },
  crash: {
    title: 'Fôlego stopped working',
    message:
      'Reopen the app to continue. If you were confirming a request, check Activity before asking again.',
    restart: 'Reopen the app',
  },
};
