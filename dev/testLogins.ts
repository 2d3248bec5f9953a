export interface TestLogin {
  name: string;
  cpf: string;
  /** In E.164. */
  phone: string;
  email: string;
  password: string;
  description: string;
}

export const TEST_PASSWORD = 'respire-fundo';

/** Fictitious people. Each signs in by SMS, or with the e-mail address and password. */
export const TEST_LOGINS = {
  main: {
    name: 'Ana Exemplo',
    cpf: '12345678909',
    phone: '+5511990000001',
    email: 'ana@example.com',
    password: TEST_PASSWORD,
    description: 'All benefits, three bills',
  },
  salaryOnly: {
    name: 'Bruno Exemplo',
    cpf: '23456789092',
    phone: '+5511990000002',
    email: 'bruno@example.com',
    password: TEST_PASSWORD,
    description: 'Salary only, no Pix key yet',
  },
  thirteenthOnly: {
    name: 'Carla Exemplo',
    cpf: '34567890175',
    phone: '+5511990000003',
    email: 'carla@example.com',
    password: TEST_PASSWORD,
    description: '13th salary only',
  },
  suspended: {
    name: 'Diego Exemplo',
    cpf: '45678901249',
    phone: '+5511990000004',
    email: 'diego@example.com',
    password: TEST_PASSWORD,
    description: 'Suspended employment',
  },
  twoEmployers: {
    name: 'Elisa Exemplo',
    cpf: '56789012303',
    phone: '+5511990000005',
    email: 'elisa@example.com',
    password: TEST_PASSWORD,
    description: 'Two employers',
  },
  noPartner: {
    name: 'Fábio Exemplo',
    cpf: '06789012362',
    phone: '+5511990000006',
    email: 'fabio@example.com',
    password: TEST_PASSWORD,
    description: 'No partner employer',
  },
  salesperson: {
    name: 'Gisele Exemplo',
    cpf: '67890123469',
    phone: '+5511990000007',
    email: 'gisele@example.com',
    password: TEST_PASSWORD,
    description: 'Commissions in arrears',
  },
} satisfies Record<string, TestLogin>;
