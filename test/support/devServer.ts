import { randomUUID } from 'node:crypto';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database';
import { seedIfNeeded, startDevServer } from '../../dev/server/devServer';
import { PROVIDER_API_KEY } from '../../dev/settings';
import { createHttpClient, requireSuccess } from './httpClient';
import { waitUntil } from './waitUntil';

/** Requests an advance by Pix at the demo's standard fee, and returns it once it has settled. */
async function drawAdvance(http, fields) {
  const id = randomUUID();
  const body = {
    type: 'salary',
    amountCents: 20000,
    expectedFeeCents: 500,
    destination: 'pix',
    ...fields,
  };
  await requireSuccess(http.post('/advances', body).set('Idempotency-Key', id));
  return waitUntil(async () => {
    const advance = await requireSuccess(http.get(`/advances/${id}`));
    return advance.settledAt && advance;
  });
}

/** Runs the dev server on a new copy of the seeded database for each test of the calling file. */
export function setUpDevServer() {
  let seededDatabaseUrl;
  let runningServer;

  const server = {
    async restartServer() {
      await runningServer.stop();
      await startServer();
    },

    /** Signs in with the password, and returns an HTTP client for the employee routes. */
    async signIn({ email, password }) {
      const tokens = await requireSuccess(
        server.http.post('/auth/login', { email, password })
      );
      return createHttpClient(server.url, tokens.accessToken);
    },

    async signInAndLink(login) {
      const http = await server.signIn(login);
      const { employments } = await requireSuccess(
        http.post('/employment/match', { cpf: login.cpf })
      );
      const employmentId = employments[0].id;
      await requireSuccess(http.post('/employment/link', { employmentId }));
      return {
        http,
        getHome: () => requireSuccess(http.get('/home')),
        getAdvance: (id) => requireSuccess(http.get(`/advances/${id}`)),
        drawAdvance: (fields) => drawAdvance(http, { employmentId, ...fields }),
      };
    },
  };

  async function startServer() {
    await seedIfNeeded(server.databaseUrl);
    runningServer = await startDevServer({
      databaseUrl: server.databaseUrl,
      port: 0,
    });
    server.url = runningServer.url;
    server.http = createHttpClient(server.url);
    server.mainEmployer = createHttpClient(
      `${server.url}/provider/employers/mercado-exemplo`,
      PROVIDER_API_KEY
    );
  }

  beforeAll(async () => {
    seededDatabaseUrl = await createTemporaryDatabase(
      process.env.TEMPLATE_DATABASE_URL
    );
    await seedIfNeeded(seededDatabaseUrl);
  });
  beforeEach(async () => {
    server.databaseUrl = await createTemporaryDatabase(seededDatabaseUrl);
    await startServer();
  });
  afterEach(async () => {
    await runningServer.stop();
    await dropDatabase(server.databaseUrl);
  });
  afterAll(() => dropDatabase(seededDatabaseUrl));
  return server;
}
