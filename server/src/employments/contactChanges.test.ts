import { generateCredentials } from '../../../test/support/authClient';
import {
  changePhone,
  linkWithPhone,
} from '../../../test/support/employeeWithHistory';
import {
  buildEmployment,
  createAccount,
  createEmployee,
  generateIdentity,
} from '../../../test/support/factories';
import { requireSuccess } from '../../../test/support/httpClient';
import { setUpTestServer } from '../../../test/support/testServer';
import { waitUntil } from '../../../test/support/waitUntil';

const PHONE_NOTICE =
  'Fôlego: sua empresa mudou o celular do seu cadastro. Se você não pediu, fale agora com o RH ou com o suporte.';
const DESTINATION_NOTICE =
  'Fôlego: sua empresa mudou a chave Pix ou a conta em que você recebe. Se você não pediu, fale agora com o RH ou com o suporte.';

const server = setUpTestServer();
let employee;
let newPhone;

beforeEach(async () => {
  employee = await createEmployee(server);
  newPhone = generateIdentity().phone;
});

async function listDeliveredTexts(phone) {
  await waitUntil(async () => {
    const { rowCount } = await server.pool.query('SELECT FROM sms_outbox');
    return rowCount === 0;
  });
  return server.smsGateway.messages
    .filter((message) => message.phone === phone)
    .map(({ text }) => text);
}

/** Returns the end of the account's hold to the minute, in UTC. */
async function getHoldEnd({ http }) {
  const { securityHold } = await requireSuccess(http.get('/account'));
  return securityHold && securityHold.holdUntil.slice(0, 16);
}

describe('SMS notices', () => {
  test.each([
    ['replaced', () => newPhone],
    ['cleared', () => null],
  ])('a phone that is %s gets a notice', async (_change, getPhone) => {
    await employee.updateEmployment({ phone: getPhone() });

    expect(await listDeliveredTexts(employee.phone)).toEqual([PHONE_NOTICE]);
    expect(await listDeliveredTexts(newPhone)).toEqual([]);
  });

  test.each([
    { pixKey: 'ana@example.com' },
    { bankAccount: { bank: '237', branch: '1234', number: '98765-4' } },
  ])('the new destination %j sends a notice to the phone', async (changes) => {
    await employee.updateEmployment(changes);

    expect(await listDeliveredTexts(employee.phone)).toEqual([
      DESTINATION_NOTICE,
    ]);
  });

  test('a new phone and Pix key together send a notice to each number', async () => {
    await employee.updateEmployment({ phone: newPhone, pixKey: newPhone });

    expect(await listDeliveredTexts(employee.phone)).toEqual([
      'Fôlego: sua empresa mudou o celular do seu cadastro e a chave Pix ou a conta em que você recebe. Se você não pediu, fale agora com o RH ou com o suporte.',
    ]);
    expect(await listDeliveredTexts(newPhone)).toEqual([DESTINATION_NOTICE]);
  });

  test('a new Pix key during the hold also sends a notice to the old number', async () => {
    await linkWithPhone(server, employee);

    await employee.updateEmployment({ pixKey: 'ana@example.com' });

    expect(await listDeliveredTexts(employee.phone)).toContain(
      DESTINATION_NOTICE
    );
  });

  test('a repeated batch sends no second notice', async () => {
    await employee.updateEmployment({ phone: newPhone });

    await employee.updateEmployment({ phone: newPhone });

    expect(await listDeliveredTexts(employee.phone)).toEqual([PHONE_NOTICE]);
  });

  test('two employments that change one phone in a batch send one notice', async () => {
    const { cpf, phone, employer, externalId } = employee;
    const former = buildEmployment({
      cpf,
      phone,
      admissionDate: '2020-01-06',
      status: 'terminated',
    });
    await requireSuccess(employer.putEmployments([former]));

    await requireSuccess(
      employer.putEmployments([
        buildEmployment({ id: externalId, cpf, phone: newPhone }),
        { ...former, phone: newPhone },
      ])
    );

    expect(await listDeliveredTexts(phone)).toEqual([PHONE_NOTICE]);
  });

  test('an employment that was never linked sends none', async () => {
    const unlinked = await createEmployee(server, { isLinked: false });

    await unlinked.updateEmployment({ phone: newPhone, pixKey: newPhone });

    expect(await listDeliveredTexts(unlinked.phone)).toEqual([]);
    expect(await listDeliveredTexts(newPhone)).toEqual([]);
  });
});

describe('during the hold', () => {
  const ACCOUNT_ACTIONS = [
    [
      'set a password',
      ({ http }) => http.put('/account/credentials', generateCredentials()),
    ],
    ['be deleted', ({ http }) => http.delete('/account')],
  ];
  const EXPECTED_REFUSAL = {
    code: 'SECURITY_HOLD',
    holdUntil: expect.stringMatching(/^2027-09-11T12:41/),
  };

  test('an advance to a Pix key that changed with the phone is refused', async () => {
    await employee.updateEmployment({ phone: newPhone, pixKey: newPhone });
    const account = await linkWithPhone(server, employee, newPhone);

    const response = await employee
      .requestAdvance()
      .auth(account.tokens.accessToken, { type: 'bearer' });

    expect(response.body).toMatchObject(EXPECTED_REFUSAL);
  });

  test.each(ACCOUNT_ACTIONS)(
    'the linked new account cannot %s',
    async (_action, sendRequest) => {
      const account = await linkWithPhone(server, employee);

      expect((await sendRequest(account)).body).toMatchObject(EXPECTED_REFUSAL);
    }
  );

  test.each(ACCOUNT_ACTIONS)(
    'the new account cannot %s before linking',
    async (_action, sendRequest) => {
      const account = await changePhone(server, employee);

      expect((await sendRequest(account)).body).toMatchObject(EXPECTED_REFUSAL);
    }
  );

  test.each(ACCOUNT_ACTIONS)(
    'the old account cannot %s',
    async (_action, sendRequest) => {
      await changePhone(server, employee);

      expect((await sendRequest(employee)).body).toMatchObject(
        EXPECTED_REFUSAL
      );
    }
  );
});

describe('the duration of the hold', () => {
  test.each([
    ['2027-09-11T12:40:00Z', '2027-09-11T12:41'],
    ['2027-09-11T12:42:00Z', null],
  ])(
    'at %s, a change of 2027-09-10T12:41Z holds until %s',
    async (time, expectedEnd) => {
      const account = await linkWithPhone(server, employee);

      server.clock.setTime(time);

      expect(await getHoldEnd(account)).toBe(expectedEnd);
    }
  );

  test('a repeated batch does not extend it', async () => {
    const account = await linkWithPhone(server, employee);
    server.clock.setTime('2027-09-10T20:00:00Z');

    await employee.updateEmployment({ phone: account.phone });

    expect(await getHoldEnd(account)).toBe('2027-09-11T12:41');
  });

  test('a phone set 3 days after the linked one was cleared is held for 24 hours', async () => {
    await employee.updateEmployment({ phone: null });
    server.clock.setTime('2027-09-13T15:00:00Z');

    const account = await changePhone(server, employee);

    expect(await getHoldEnd(account)).toBe('2027-09-14T15:00');
  });

  test.each([
    ['cleared', () => employee.updateEmployment({ phone: null })],
    ['replaced', () => changePhone(server, employee)],
    ['replaced by one that linked', () => linkWithPhone(server, employee)],
  ])('restoring a phone that was %s ends it', async (_change, applyChange) => {
    await applyChange();

    const account = await changePhone(server, employee, employee.phone);

    expect(await getHoldEnd(account)).toBeNull();
  });

  test.each([
    ['a third phone', () => generateIdentity().phone],
    ['the restored phone', () => employee.phone],
  ])(
    'returning from %s to one linked during the hold starts it again',
    async (_name, getPhone) => {
      await linkWithPhone(server, employee, newPhone);
      await changePhone(server, employee, getPhone());

      const account = await changePhone(server, employee, newPhone);

      expect(await getHoldEnd(account)).toBe('2027-09-11T12:41');
    }
  );

  test('once it has ended, returning from the linked phone to the previous one starts another', async () => {
    await linkWithPhone(server, employee);
    server.clock.setTime('2027-09-13T15:00:00Z');

    const account = await changePhone(server, employee, employee.phone);

    expect(await getHoldEnd(account)).toBe('2027-09-14T15:00');
  });
});

describe('which changes start a hold', () => {
  test('a new destination alone starts none', async () => {
    await employee.updateEmployment({ pixKey: 'ana@example.com' });

    expect(await getHoldEnd(employee)).toBeNull();
  });

  test('a new phone on an employment that was never linked starts none', async () => {
    const unlinked = await createEmployee(server, { isLinked: false });

    expect(await getHoldEnd(await changePhone(server, unlinked))).toBeNull();
  });

  test('a new phone starts one while the employee uses a second employment', async () => {
    await createEmployee(server, {
      employment: { cpf: employee.cpf, phone: employee.phone },
    });

    const account = await changePhone(server, employee);

    expect(await getHoldEnd(account)).toBe('2027-09-11T12:41');
  });

  test('a new phone starts one when the CPF changes with it', async () => {
    const identity = generateIdentity();
    await employee.updateEmployment({ ...identity, pixKey: null });

    const account = await createAccount(server, identity);

    expect(await getHoldEnd(account)).toBe('2027-09-11T12:41');
  });
});
