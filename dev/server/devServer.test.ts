import { setUpDevServer } from '../../test/support/devServer';
import { TEST_LOGINS } from '../testLogins';

const server = setUpDevServer();

test.each([
  ['2027-09-20T10:00:00-03:00', '2027-09-20'],
  ['2027-09-01T02:30:00Z', '2027-08-31'],
])('PUT /dev/clock to %s makes today %s', async (now, expectedDate) => {
  await server.http.put('/dev/clock', { now }).expect(204);
  const employee = await server.signInAndLink(TEST_LOGINS.main);
  expect((await employee.getHome()).today).toBe(expectedDate);
});

test('after a restart, the clock resumes where it stopped', async () => {
  await server.http.put('/dev/clock', { now: '2027-11-05T15:00:00Z' });
  await server.restartServer();
  const { body } = await server.http.get('/dev/clock');
  expect(body.now).toMatch(/^2027-11-05T15:/);
});

test.each([
  ['/dev/clock', { now: 'tomorrow' }, 'now'],
  ['/dev/payment-mode', { mode: 'broken' }, 'mode'],
])('PUT %s with %j is refused, naming the field', async (path, body, field) => {
  const response = await server.http.put(path, body);
  expect(response.status).toBe(400);
  expect(response.body.errors[0].field).toBe(field);
});

test('GET /dev/sms lists the messages oldest first, with E.164 phones', async () => {
  for (const phone of ['(11) 99000-0002', '(11) 99000-0001']) {
    await server.http.post('/auth/sms/request', {
      cpf: '123.456.789-09',
      phone,
    });
  }
  const { body } = await server.http.get('/dev/sms');
  expect(body.messages).toEqual([
    { phone: '+5511990000002', text: expect.stringMatching(/\d{6}/) },
    { phone: '+5511990000001', text: expect.stringMatching(/\d{6}/) },
  ]);
});

test('GET /dev/payments lists a paid advance net of its fee', async () => {
  const employee = await server.signInAndLink(TEST_LOGINS.main);
  const { id } = await employee.drawAdvance({ amountCents: 20000 });
  const { body } = await server.http.get('/dev/payments');
  expect(body).toEqual({ payments: [{ id, amountCents: 19500 }] });
});

test('in refusing mode, an advance fails and nothing is paid', async () => {
  await server.http.put('/dev/payment-mode', { mode: 'refusing' }).expect(204);
  const employee = await server.signInAndLink(TEST_LOGINS.main);
  expect((await employee.drawAdvance()).status).toBe('failed');
  expect((await server.http.get('/dev/payments')).body.payments).toEqual([]);
});

test('POST /dev/return-payout returns only the latest of two advances', async () => {
  const employee = await server.signInAndLink(TEST_LOGINS.main);
  await employee.drawAdvance({ amountCents: 10000 });
  await employee.drawAdvance({ amountCents: 20000 });
  await server.http.post('/dev/return-payout').expect(200);
  expect((await employee.http.get('/activity')).body.items).toMatchObject([
    { amountCents: 20000, status: 'failed', failureCode: 'PAYOUT_RETURNED' },
    { amountCents: 10000, status: 'paid' },
  ]);
});

test('with nothing paid, POST /dev/return-payout gives a null payout', async () => {
  const { body } = await server.http.post('/dev/return-payout');
  expect(body).toEqual({ payout: null });
});

test('POST /dev/payday moves the demo to 10 October', async () => {
  await server.http.post('/dev/payday').expect(200);
  expect((await server.http.get('/dev/clock')).body.now).toMatch(/^2027-10-10/);
});
