import { createTemporaryDatabase, dropDatabase } from '../../dev/database';
import { createPool } from '../../server/src/database/pool';
import { createLogger } from '../../server/src/logger';
import { startFakeGateways } from '../support/fakeGateways';
import {
  buildProductionSettings,
  startProductionServer,
} from '../support/productionServer';

export const SERVER_INDEXES = [0, 1];

/** Creates a database and fake gateways for two production processes. */
export async function createCluster() {
  const databaseUrl = await createTemporaryDatabase();
  const gateways = await startFakeGateways();
  const settings = buildProductionSettings(databaseUrl, gateways);
  // With one connection, the test never terminates its own.
  const pool = createPool(databaseUrl, createLogger('error'), 1);
  const servers = [];

  return {
    pool,
    servers,
    gateway: gateways.payment,

    /** The path of each server's gateway URL is its index, which identifies it to the gateway. */
    async startServer(serverIndex) {
      servers[serverIndex] = await startProductionServer({
        ...settings,
        PAYMENT_GATEWAY_URL: `${gateways.payment.url}/${serverIndex}`,
      });
    },

    /** Terminates the servers' connections to this database alone, and returns their count. */
    async terminateConnections() {
      const { rowCount } = await pool.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND backend_type = 'client backend'
           AND pid <> pg_backend_pid()`
      );
      return rowCount;
    },

    async stop() {
      await Promise.all(servers.map((server) => server.sendSignal('SIGKILL')));
      await gateways.stop();
      await pool.end();
      await dropDatabase(databaseUrl);
    },
  };
}
