import type { Agreement } from '@folego/core';
import type { EmploymentRow } from '@folego/core/provider';
import { TEST_LOGINS, type TestLogin } from '../testLogins';

export const FIRST_PAYROLL_MONTH = '2027-09';

type DemoEmployment = Omit<EmploymentRow, 'updatedAt'>;

export interface MonthlySale {
  dayOfMonth: number;
  amountCents: number;
  /** A pending sale is cancelled on the last day of its month. */
  status: 'confirmed' | 'pending';
}

export interface DemoEmployer {
  id: string;
  agreement: Agreement;
  employments: DemoEmployment[];
  commissionPlan?: {
    /** Each employment makes these sales every month. */
    sales: MonthlySale[];
    /** From a sale's month to the payroll that pays it. */
    delayMonths: number;
  };
}

const STANDARD_TERMS = {
  advanceCapPct: 50,
  feePerAdvanceCents: 500,
  monthlyAdvanceLimit: 3,
  payrollCutoffDay: 25,
  payDayOfMonth: null,
  firstPayrollMonth: FIRST_PAYROLL_MONTH,
};

function buildEmployment(
  id: string,
  { name, cpf, phone }: TestLogin,
  overrides?: Partial<DemoEmployment>
): DemoEmployment {
  return {
    id,
    name,
    cpf,
    phone,
    pixKey: cpf,
    bankAccount: { bank: '999', branch: '0001', number: '654321-0' },
    grossMonthlySalaryCents: 360000,
    netMonthlySalaryCents: 300000,
    thirteenthBaseCents: null,
    admissionDate: '2025-03-03',
    status: 'active',
    ...overrides,
  };
}

export const DEMO_EMPLOYERS: DemoEmployer[] = [
  {
    id: 'mercado-exemplo',
    agreement: {
      ...STANDARD_TERMS,
      employerName: 'Mercado Exemplo',
      benefits: ['salary', 'thirteenth', 'commission', 'billPay'],
      payDayOfMonth: 5,
    },
    employments: [
      buildEmployment('ana', TEST_LOGINS.main),
      buildEmployment('diego', TEST_LOGINS.suspended, { status: 'suspended' }),
      buildEmployment('elisa', TEST_LOGINS.twoEmployers),
    ],
    commissionPlan: {
      sales: [
        { dayOfMonth: 2, amountCents: 45000, status: 'confirmed' },
        { dayOfMonth: 6, amountCents: 35000, status: 'confirmed' },
        { dayOfMonth: 9, amountCents: 25000, status: 'pending' },
      ],
      delayMonths: 0,
    },
  },
  {
    id: 'padaria-modelo',
    agreement: {
      ...STANDARD_TERMS,
      employerName: 'Padaria Modelo',
      benefits: ['salary'],
      advanceCapPct: 40,
      feePerAdvanceCents: 390,
    },
    employments: [
      buildEmployment('bruno', TEST_LOGINS.salaryOnly, {
        pixKey: null,
        bankAccount: null,
      }),
      buildEmployment('elisa', TEST_LOGINS.twoEmployers, {
        grossMonthlySalaryCents: 132000,
        netMonthlySalaryCents: 120000,
      }),
    ],
  },
  {
    id: 'transportes-amostra',
    agreement: {
      ...STANDARD_TERMS,
      employerName: 'Transportes Amostra',
      benefits: ['thirteenth'],
    },
    employments: [buildEmployment('carla', TEST_LOGINS.thirteenthOnly)],
  },
  {
    id: 'loja-ficticia',
    agreement: {
      ...STANDARD_TERMS,
      employerName: 'Loja Fictícia',
      benefits: ['salary', 'thirteenth', 'commission', 'billPay'],
    },
    employments: [
      buildEmployment('gisele', TEST_LOGINS.salesperson, {
        grossMonthlySalaryCents: 162100,
        netMonthlySalaryCents: 149942,
        thirteenthBaseCents: 562100,
      }),
    ],
    commissionPlan: {
      sales: [
        { dayOfMonth: 3, amountCents: 150000, status: 'confirmed' },
        { dayOfMonth: 8, amountCents: 90000, status: 'confirmed' },
        { dayOfMonth: 17, amountCents: 100000, status: 'confirmed' },
        { dayOfMonth: 24, amountCents: 60000, status: 'confirmed' },
      ],
      delayMonths: 1,
    },
  },
];
