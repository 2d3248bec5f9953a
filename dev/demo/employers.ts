import type { Agreement } from '@folego/core';
import type { EmploymentRow } from '@folego/core/provider';
import { TEST_LOGINS, type TestLogin } from '../testLogins';

export const FIRST_PAYROLL_MONTH = '2027-09';

type DemoEmployment = Omit<EmploymentRow, 'updatedAt'>;

export interface DemoEmployer {
  id: string;
  agreement: Agreement;
  employments: DemoEmployment[];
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
    },
    employments: [
      buildEmployment('ana', TEST_LOGINS.main),
      buildEmployment('diego', TEST_LOGINS.suspended, { status: 'suspended' }),
      buildEmployment('elisa', TEST_LOGINS.twoEmployers),
    ],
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
];
