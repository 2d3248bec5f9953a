import { once } from 'node:events';
import { startTestServer } from '../support/testServer';

/**
 * Calls `callback` with the real server on a new database. Its workers do not poll, so that the
 * history, not timing, decides when each payment settles.
 */
export async function runWithWorkerlessServer(callback) {
  const server = await startTestServer(serveWithoutWorkers);
  try {
    await callback(server);
  } finally {
    await server.stop();
  }
}

async function serveWithoutWorkers(app, _context, { host, port }) {
  const listener = app.listen(port, host);
  await once(listener, 'listening');
  return {
    port: listener.address().port,
    stop: () => once(listener.close(), 'close'),
  };
}
