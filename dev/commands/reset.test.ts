import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { setUpDevServer } from '../../test/support/devServer';
import { setUpTestServer } from '../../test/support/testServer';
import { waitUntil } from '../../test/support/waitUntil';
import { TEST_LOGINS } from '../testLogins';

function runReset(databaseUrl) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'reset.ts')],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl },
    }
  );
}

describe('on the database of a running dev server', () => {
  const server = setUpDevServer();

  test('the data and the clock start over', async () => {
    await (await server.signInAndLink(TEST_LOGINS.main)).drawAdvance();
    await server.http.put('/dev/clock', { now: '2027-11-03T12:00:00Z' });
    await runReset(server.databaseUrl);
    await waitUntil(async () =>
      (await server.http.get('/dev/clock')).body.now.startsWith('2027-09-10')
    );

    const employee = await server.signInAndLink(TEST_LOGINS.main);
    expect((await employee.getHome()).balances[0].availableCents).toBe(50000);
  });
});

describe('on a database that the dev server did not create', () => {
  const server = setUpTestServer();

  test('the command refuses to drop it', async () => {
    await expect(runReset(server.databaseUrl)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(
        'has tables that the dev server did not create'
      ),
    });
  });
});

test('with an unknown role, the command prints the cause and the fix but not the password', async () => {
  const url = Object.assign(new URL(process.env.TEMPLATE_DATABASE_URL), {
    username: 'folego_unknown_role',
    password: 'unprinted-password',
  });
  const { code, stderr } = await runReset(url.href).catch((error) => error);
  expect(code).toBe(1);
  expect(stderr).toMatch(
    /Cannot connect to PostgreSQL.*"folego_unknown_role"[^]*export DATABASE_URL=/
  );
  expect(stderr).not.toContain('unprinted-password');
});
