import { createAccount, generateIdentity } from '../support/factories';
import { setUpMigratedServer } from '../support/releasedDatabase';
import { insertEmployer, insertLinkedEmployment } from './releasedRows';

const buildRow = (columns) => ({ ...generateIdentity(), ...columns });

/** Employment rows that version 1.0 accepted. */
const ROWS = {
  ownCpfKey: buildRow(),
  otherCpfKey: buildRow({ pix_key: { type: 'cpf', value: '12345678909' } }),
  zeroBankAccount: buildRow({
    pix_key: null,
    bank_account: { bank: '001', branch: '0', number: 'N/A' },
  }),
  repeatedDigit: buildRow({ phone: '+5511999999999' }),
  firstOfTwo: buildRow({ phone: '+5511988880002' }),
  secondOfTwo: buildRow({ phone: '+5511988880002' }),
  terminatedThird: buildRow({ phone: '+5511988880002', status: 'terminated' }),
  firstOfThree: buildRow({ phone: '+5511988880003' }),
  secondOfThree: buildRow({ phone: '+5511988880003' }),
  thirdOfThree: buildRow({ phone: '+5511988880003' }),
};

const server = setUpMigratedServer(async (client) => {
  const employerId = await insertEmployer(client, 'mercado', '2027-09');
  for (const [name, row] of Object.entries(ROWS))
    await insertLinkedEmployment(client, {
      employer_id: employerId,
      external_id: name,
      ...row,
    });
});

test.each([
  ['ownCpfKey', [{ kind: 'pix', keyType: 'cpf' }]],
  ['otherCpfKey', []],
  ['zeroBankAccount', []],
])('the row %s offers the destinations %j', async (name, destinations) => {
  const { http } = await createAccount(server, ROWS[name]);
  expect((await http.get('/home')).body).toMatchObject({ destinations });
});

describe.each([
  ['one repeated digit', ROWS.repeatedDigit],
  ['three CPFs', ROWS.firstOfThree],
])('the holder of a phone with %s', (_description, row) => {
  test('loses the link', async () => {
    const { http } = await createAccount(server, row);
    expect((await http.get('/home')).body.code).toBe('EMPLOYMENT_NOT_LINKED');
  });

  test('matches no employment', async () => {
    const { http, cpf } = await createAccount(server, row);
    const { body } = await http.post('/employment/match', { cpf });
    expect(body.employments).toEqual([]);
  });
});

test('a phone of two current employees and a terminated one keeps its link', async () => {
  const { http } = await createAccount(server, ROWS.firstOfTwo);
  expect((await http.get('/home')).body.balances[0].availableCents).toBe(50000);
});
