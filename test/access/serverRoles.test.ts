import { createHttpClient, requireSuccess } from '../support/httpClient';
import { setUpProductionEnvironment } from './productionEnvironment';
import { createSalesperson } from './realDateFactories';

const environment = setUpProductionEnvironment();

test.each([
  ['employee-api', { health: 204, signIn: 400, home: 401, provider: 404 }],
  ['provider-api', { health: 204, signIn: 404, home: 404, provider: 401 }],
  ['workers', { health: 204, signIn: 404, home: 404, provider: 404 }],
])(
  'with SERVER_ROLES=%s, empty requests get %j',
  async (role, expectedStatuses) => {
    const { url } = await environment.startServer({ SERVER_ROLES: role });
    const http = createHttpClient(url);

    expect({
      health: (await http.get('/health')).status,
      signIn: (await http.post('/auth/login')).status,
      home: (await http.get('/home')).status,
      provider: (await http.get('/provider/employers/1/outstanding')).status,
    }).toEqual(expectedStatuses);
  }
);

test('the employee API starts without the provider and payment settings', async () => {
  const { url } = await environment.startServer({
    SERVER_ROLES: 'employee-api',
    PROVIDER_API_KEY: undefined,
    PAYMENT_GATEWAY_URL: undefined,
    PAYMENT_GATEWAY_API_KEY: undefined,
  });

  expect((await createHttpClient(url).get('/health')).status).toBe(204);
});

describe('an advance accepted by a process without the workers role', () => {
  let employee, advance;

  beforeEach(async () => {
    const apiServer = await environment.startServer({
      SERVER_ROLES: 'employee-api,provider-api',
    });
    employee = await createSalesperson(apiServer);
    advance = await requireSuccess(
      employee.requestAdvance({ type: 'commission' })
    );
  });

  test('is not claimed by another such process', async () => {
    const server = await environment.startServer({
      SERVER_ROLES: 'employee-api',
    });
    await server.sendSignal('SIGTERM');

    expect((await employee.getAdvance(advance.id)).status).toBe('requested');
  });

  test('is paid by a process with only the workers role', async () => {
    await environment.startServer({ SERVER_ROLES: 'workers' });

    expect((await employee.waitUntilSettled(advance.id)).status).toBe('paid');
  });
});
