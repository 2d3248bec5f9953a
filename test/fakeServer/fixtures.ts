import { buildBill } from '../support/billFactories';
import { HOME } from './homeFixture';

export const TOKENS = {
  accessToken: 'fake-access-token',
  refreshToken: 'fake-refresh-token',
};

export const ACCOUNT = {
  id: '00000000-0000-4000-8000-000000000002',
  cpf: '12345678909',
  phone: '+5511990000001',
  email: null,
  profileType: 'unknown',
  hasLostEmployment: false,
  securityHold: null,
  outstandingCents: 0,
  processingCents: 0,
  notifications: { billReminders: true, paymentUpdates: true },
  currency: 'BRL',
  employment: {
    id: HOME.employment.id,
    employeeName: HOME.employment.employeeName,
    status: 'active',
    agreement: HOME.agreement,
    destinations: HOME.destinations,
  },
};

const DEDUCTION = { kind: 'monthly', month: '2027-09', amountCents: 20000 };

export const PROCESSING_ADVANCE = {
  id: '00000000-0000-4000-8000-000000000003',
  type: 'salary',
  status: 'processing',
  currency: 'BRL',
  amountCents: 20000,
  feeCents: 500,
  netCents: 19500,
  authCode: null,
  failureCode: null,
  createdAt: '2027-09-10T12:42:10.000Z',
  processingAt: '2027-09-10T12:42:10.000Z',
  settledAt: null,
  employeeName: HOME.employment.employeeName,
  employerName: 'Mercado Exemplo',
  paySchedule: { payrollCutoffDay: 25, payDayOfMonth: null },
  destination: HOME.destinations[0],
  billId: null,
  payee: null,
  boletoLine: null,
  outstandingCents: 0,
  unscheduledCents: 0,
  creditCents: 0,
  pendingCreditCents: 0,
  entries: [],
  deductions: [],
  upcomingDeductions: [DEDUCTION],
  nextDeduction: DEDUCTION,
};

export const PAID_ADVANCE = {
  ...PROCESSING_ADVANCE,
  status: 'paid',
  authCode: '7K2M-9QXD-4TBW',
  settledAt: '2027-09-10T12:42:11.000Z',
  outstandingCents: 20000,
  entries: [
    {
      kind: 'payout',
      amountCents: 20000,
      createdAt: '2027-09-10T12:42:11.000Z',
      payroll: null,
    },
  ],
};

const BILL_PAYMENT_FIELDS = {
  type: 'billPayment',
  feeCents: 0,
  netCents: 20000,
  destination: null,
  billId: '00000000-0000-4000-8000-000000000004',
  payee: 'Energia',
};

const COMMISSION = {
  id: 'sale-1',
  saleDate: '2027-09-03',
  payrollMonth: '2027-09',
  amountCents: 80000,
  status: 'confirmed',
  isDue: true,
};

const ARTICLE = {
  id: 'exemplo',
  title: 'Artigo de exemplo',
  summary: 'Resumo de exemplo.',
  body: 'Texto de exemplo.',
  readingMinutes: 1,
  profileTags: ['balanced'],
  readAt: null,
};

export function createFixtures() {
  return {
    verifySmsCode: TOKENS,
    signInWithPassword: TOKENS,
    refreshTokens: { ...TOKENS, accessToken: 'refreshed-access-token' },
    getAccount: ACCOUNT,
    matchEmployments: {
      employments: [
        {
          id: HOME.employment.id,
          employerName: 'Mercado Exemplo',
          status: 'active',
        },
      ],
    },
    getHome: HOME,
    setAdvanceLimit: { monthlyLimitCents: 80000, pendingIncrease: null },
    getCommissions: {
      currency: 'BRL',
      commissions: [COMMISSION],
      reportedOn: '2027-09-10',
    },
    createAdvance: ({ headers }) => ({
      ...PROCESSING_ADVANCE,
      id: headers['idempotency-key'],
    }),
    getAdvance: ({ params }) => ({ ...PAID_ADVANCE, id: params.id }),
    getActivity: {
      currency: 'BRL',
      items: [],
      nextCursor: null,
      upcomingDeductions: [],
      debts: [],
    },
    getArticles: { profileType: 'unknown', articles: [ARTICLE] },
    submitQuiz: { profileType: 'balanced', articles: [ARTICLE] },
    getBills: {
      currency: 'BRL',
      today: HOME.today,
      bills: [],
      recentlyPaidBills: [],
    },
    markBillUnpaid: ({ params }) =>
      buildBill({ ...params, status: 'open', currency: 'BRL' }),
    createBill: ({ body }) => ({ ...body, status: 'open', currency: 'BRL' }),
    updateBill: ({ params, body }) => ({
      ...body,
      ...params,
      status: 'open',
      currency: 'BRL',
    }),
    payBill: ({ headers }) => ({
      ...PROCESSING_ADVANCE,
      ...BILL_PAYMENT_FIELDS,
      id: headers['idempotency-key'],
    }),
    getBillPayment: ({ params }) => ({
      ...PAID_ADVANCE,
      ...BILL_PAYMENT_FIELDS,
      id: params.id,
    }),
    getAlerts: { currency: 'BRL', serverTime: HOME.updatedAt, alerts: [] },
  };
}
