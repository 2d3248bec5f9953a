import type { EmployeeEndpoints, EndpointInput } from '@folego/core';

/** The main login's bills. Fixed ids make saving them repeatable. */
export const DEMO_BILLS: EndpointInput<
  EmployeeEndpoints['createBill'],
  'body'
>[] = [
  {
    id: 'de300000-0000-4000-8000-000000000001',
    payee: 'Energia',
    category: 'utilities',
    amountCents: 14327,
    dueDate: '2027-09-11',
    boletoLine: '836100000014432799992024709111234569789012345011',
    recurrence: 'monthly',
  },
  {
    id: 'de300000-0000-4000-8000-000000000002',
    payee: 'Internet',
    category: 'phone',
    amountCents: 9990,
    dueDate: '2027-09-15',
    boletoLine: '99991234596789012345767890123028119350000009990',
    recurrence: 'monthly',
  },
  {
    id: 'de300000-0000-4000-8000-000000000003',
    payee: 'Aluguel',
    category: 'housing',
    amountCents: 95000,
    dueDate: '2027-10-05',
    boletoLine: null,
    recurrence: 'monthly',
  },
];
