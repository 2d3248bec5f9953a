import {
  buildEmployment,
  createEmployee,
  createEmployer,
} from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

describe('a shared phone', () => {
  const PHONE = '+5511988887777';
  const buildRows = (...ids) =>
    ids.map((id) => buildEmployment({ id, phone: PHONE }));
  let employer;

  beforeEach(async () => {
    employer = await createEmployer(server);
  });

  test('of two CPFs and a terminated third is kept', async () => {
    const { body } = await employer.putEmployments([
      ...buildRows('E1', 'E2'),
      buildEmployment({ phone: PHONE, status: 'terminated' }),
    ]);
    expect(body.warnings).toEqual([]);
  });

  test('of three CPFs is a warning on each row', async () => {
    const { body } = await employer.putEmployments(buildRows('E1', 'E2', 'E3'));
    expect(body.warnings).toMatchObject([
      { index: 0, field: 'phone' },
      { index: 1, field: 'phone' },
      { index: 2, field: 'phone' },
    ]);
  });

  test.each(['E1', 'E3', 'E4'])(
    'of four CPFs sent in separate batches is not stored for %s',
    async (id) => {
      for (const row of buildRows('E1', 'E2', 'E3', 'E4'))
        await employer.putEmployments([row]);
      expect((await employer.getEmployment(id)).phone).toBeNull();
    }
  );

  test("that was a linked employee's starts a hold", async () => {
    await createEmployee(server, {
      employer,
      employment: { id: 'E1', phone: PHONE },
    });

    await employer.putEmployments(buildRows('E2', 'E3'));

    expect((await employer.getEmployment('E1')).balances[0].blockedReason).toBe(
      'SECURITY_HOLD'
    );
  });

  test('deletes the password that its holder set', async () => {
    const credentials = {
      email: 'gerente@example.com',
      password: 'senha-do-gerente',
    };
    const { http } = await createEmployee(server, {
      employer,
      employment: { phone: PHONE },
    });
    await http.put('/account/credentials', credentials).expect(204);

    await employer.putEmployments(buildRows('E2', 'E3'));

    expect((await http.post('/auth/login', credentials)).body.code).toBe(
      'INVALID_CREDENTIALS'
    );
  });

  test('is not stored as a Pix key', async () => {
    await employer.putEmployments([
      ...buildRows('E1', 'E2', 'E3'),
      buildEmployment({ id: 'E4', pixKey: PHONE }),
    ]);
    expect((await employer.getEmployment('E4')).pixKey).toBeNull();
  });
});
