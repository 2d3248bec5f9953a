import { once } from 'node:events';
import { request as sendRequest } from 'node:http';
import { setUpProductionEnvironment } from '../access/productionEnvironment';
import { createEmployer } from '../support/factories';
import { PROVIDER_API_KEY } from '../support/testServer';

const environment = setUpProductionEnvironment();
let server, employer;

beforeEach(async () => {
  server = await environment.startServer();
  employer = await createEmployer(server);
});

/** Returns a batch request once the server has received its headers. */
async function startUpload(employerId, headers) {
  const request = sendRequest(
    `${server.url}/provider/employers/${employerId}/employments`,
    {
      method: 'PUT',
      headers: {
        'Authorization': `Bearer ${PROVIDER_API_KEY}`,
        'Content-Type': 'application/json',
        'Expect': '100-continue',
        ...headers,
      },
    }
  );
  await once(request, 'continue');
  return request.on('error', () => {});
}

test('on SIGTERM during an upload that never ends, the server exits with 0', async () => {
  const request = await startUpload(employer.id);
  // One byte a second avoids the upload's idle timeout. The server's own deadline exits with 1.
  const interval = setInterval(() => request.write(' '), 1000);

  const exitStatus = await server.sendSignal('SIGTERM');
  clearInterval(interval);

  expect(exitStatus).toEqual({ exitCode: 0, signal: null });
});

test("a stalled upload delays the employer's next batch by under 30 s", async () => {
  await startUpload(employer.id);

  expect((await employer.putWorkDays([]).timeout(30_000)).ok).toBe(true);
});

test("an aborted gzip upload does not block the employer's next batch", async () => {
  const request = await startUpload(employer.id, {
    'Content-Encoding': 'gzip',
  });

  request.destroy();

  expect((await employer.putWorkDays([]).timeout(10_000)).ok).toBe(true);
});

test("stalled uploads of six employers do not delay another employer's batch", async () => {
  for (let index = 0; index < 6; index += 1)
    await startUpload(`other-${index}`);

  expect((await employer.putWorkDays([]).timeout(10_000)).ok).toBe(true);
});
