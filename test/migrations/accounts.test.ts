import { createAuthClient } from '../support/authClient';
import { buildEmployment, createAccount } from '../support/factories';
import { createHttpClient, requireSuccess } from '../support/httpClient';
import { setUpMigratedServer } from '../support/releasedDatabase';
import { PROVIDER_API_KEY } from '../support/testServer';

const PASSWORD = 'uma senha longa';
const PASSWORD_SALT = '0123456789abcdef';
const PASSWORD_HASH =
  '$argon2id$v=19$m=19456,t=2,p=1$MDEyMzQ1Njc4OWFiY2RlZg$Ickl18gPd3FbW/lunvLYtNf4uylefecFC9w/eGi3/T0';

const LINKED = { cpf: '12345678909', phone: '+5511990000001' };
// Payroll had changed the phones of these three to `payrollPhone`.
const NOT_RELINKED = {
  cpf: '00123456797',
  phone: '+5511990000002',
  payrollPhone: '+5511990000012',
};
const TO_RESTORE = {
  cpf: '01234567890',
  phone: '+5511990000003',
  payrollPhone: '+5511990000013',
};
const SPLIT = {
  cpf: '11987654374',
  phone: '+5511990000004',
  payrollPhone: '+5511990000014',
  hasLink: false,
};

const buildCredentials = ({ cpf }) => ({
  email: `${cpf}@example.com`,
  password: PASSWORD,
});

/** Inserts an employment, its account with bill reminders off, and a session. */
function insertEmployee(
  client,
  { cpf, phone, payrollPhone = phone, hasLink = true }
) {
  return client.query(
    `WITH employment AS (
       INSERT INTO employments (employer_id, external_id, cpf, name, phone, gross_monthly_salary_cents,
                                net_monthly_salary_cents, admission_date, status, updated_at)
       VALUES (1, $1::text, $1::text, 'Ana Souza', $3, 360000, 300000, '2025-03-03', 'active', '2027-09-01')
       RETURNING id
     ), account AS (
       INSERT INTO accounts (cpf, phone, email, password_salt, password_hash, credentials_set_at,
                             linked_employment_id, bill_reminders_enabled, created_at)
       SELECT $1, $2, $1 || '@example.com', $5, $6, '2027-08-01',
              CASE WHEN $4 THEN id END, false, '2027-08-01'
       FROM employment RETURNING id
     )
     INSERT INTO sessions (account_id, sign_in_method, access_token_hash, access_expires_at,
                           refresh_token_hash, refresh_expires_at)
     SELECT id, 'sms', sha256(('access-' || $1)::bytea), '2027-09-11',
            sha256(('refresh-' || $1)::bytea), '2027-11-01'
     FROM account`,
    [cpf, phone, payrollPhone, hasLink, PASSWORD_SALT, PASSWORD_HASH]
  );
}

const server = setUpMigratedServer(async (client) => {
  await client.query(
    `INSERT INTO employers (external_id, name, benefits, advance_cap_pct, fee_per_advance_cents,
                            monthly_advance_limit, payroll_cutoff_day, first_payroll_month, time_zone)
     VALUES ('acme', 'Mercado Exemplo', '{salary}', 50, 500, 3, 25, '2027-09', 'America/Sao_Paulo')`
  );
  for (const employee of [LINKED, NOT_RELINKED, TO_RESTORE, SPLIT])
    await insertEmployee(client, employee);
  await client.query(
    `INSERT INTO accounts (cpf, phone, email, password_salt, password_hash, credentials_set_at, created_at)
     SELECT unnest($1::text[]), '+5511990000005', 'casal@example.com', $2, $3, '2027-08-01', '2027-08-01'`,
    [['23456789092', '34567890175'], PASSWORD_SALT, PASSWORD_HASH]
  );
});
let auth;

beforeEach(() => {
  auth = createAuthClient(server);
});

const getAccount = ({ cpf }) =>
  requireSuccess(auth.requestAccount({ accessToken: `access-${cpf}` }));

async function linkWithPayrollPhone({ cpf, payrollPhone }) {
  const { http } = await createAccount(server, { cpf, phone: payrollPhone });
  const { employments } = await requireSuccess(
    http.post('/employment/match', { cpf })
  );
  await requireSuccess(
    http.post('/employment/link', { employmentId: employments[0].id })
  );
}

test('a stored access token opens its account with the link and the settings', async () => {
  expect(await getAccount(LINKED)).toMatchObject({
    email: '12345678909@example.com',
    notifications: { billReminders: false, paymentUpdates: true },
    employment: { employeeName: 'Ana Souza' },
    securityHold: null,
  });
});

test('a stored refresh token works', async () => {
  const response = await auth.refreshTokens({
    refreshToken: `refresh-${SPLIT.cpf}`,
  });

  expect(response.status).toBe(200);
});

test('a stored password signs in', async () => {
  expect(await auth.openAccount(buildCredentials(LINKED))).toMatchObject(
    LINKED
  );
});

test('an account whose phone had changed is merged when the new number links', async () => {
  await linkWithPayrollPhone(NOT_RELINKED);

  const { phone } = await auth.openAccount(buildCredentials(NOT_RELINKED));

  expect(phone).toBe('+5511990000012');
});

test('restoring a phone that had changed starts no hold', async () => {
  const { cpf, phone } = TO_RESTORE;
  const row = buildEmployment({
    id: cpf,
    cpf,
    phone,
    updatedAt: server.clock.getTime(),
  });

  await createHttpClient(server.url, PROVIDER_API_KEY).put(
    '/provider/employers/acme/employments',
    { employments: [row] }
  );

  expect(await getAccount(TO_RESTORE)).toMatchObject({
    hasLostEmployment: false,
    securityHold: null,
  });
});

test('accounts that were already split stay so', async () => {
  await linkWithPayrollPhone(SPLIT);

  const { phone } = await auth.openAccount(buildCredentials(SPLIT));

  expect(phone).toBe('+5511990000004');
});

test("credentials that two people had stored do not open the other's account after a deletion", async () => {
  const { http } = await createAccount(server, {
    cpf: '23456789092',
    phone: '+5511990000005',
  });
  await requireSuccess(http.delete('/account'));

  const response = await auth.submitPassword({
    email: 'casal@example.com',
    password: PASSWORD,
  });

  expect(response.body.code).toBe('SMS_VERIFICATION_REQUIRED');
});
