import { createTemporaryDatabase, dropDatabase } from '../../dev/database';
import { createPool } from '../../server/src/database/pool';
import { createLogger } from '../../server/src/logger';
import { startFakeGateways } from '../support/fakeGateways';
import {
  buildProductionSettings,
  killProductionServers,
  spawnProductionServer,
  startProductionServer,
} from '../support/productionServer';

/** Gives the calling test file a database and fake gateways, filled in before the first test. */
export function setUpProductionEnvironment() {
  const environment = {
    /** Starts a process, and returns it in the form that the factories and `createAuthClient` take. */
    async startServer(settingOverrides, launch) {
      const { settings, pool, gateways } = environment;
      const server = await startProductionServer(
        { ...settings, ...settingOverrides },
        launch
      );
      return Object.assign(server, {
        pool,
        smsGateway: gateways.sms,
        clock: { getTime: () => new Date() },
      });
    },

    async runUntilExit(settingOverrides) {
      const server = spawnProductionServer({
        ...environment.settings,
        ...settingOverrides,
      });
      const { exitCode } = await server.waitForExit();
      return { exitCode, output: server.output };
    },
  };

  beforeAll(async () => {
    const databaseUrl = await createTemporaryDatabase(
      process.env.TEMPLATE_DATABASE_URL
    );
    environment.gateways = await startFakeGateways();
    environment.settings = buildProductionSettings(
      databaseUrl,
      environment.gateways
    );
    environment.pool = createPool(databaseUrl, createLogger('silent'), 2);
  });

  afterEach(killProductionServers);

  afterAll(async () => {
    await environment.gateways.stop();
    await environment.pool.end();
    await dropDatabase(environment.settings.DATABASE_URL);
  });
  return environment;
}
