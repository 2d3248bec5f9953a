import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { PROVIDER_API_KEY } from './testServer';
import { waitUntil } from './waitUntil';

const PROJECT_ROOT = path.join(__dirname, '../..');
const STARTUP_TIMEOUT_MS = 60_000;
const LISTENING_LOG_LINE = /"port":(\d+),"msg":"Server is listening"/;

/** Standard input ends when the test process dies, even from a signal that skips its hooks. */
const EXIT_WITH_PARENT_MODULE =
  'data:text/javascript,process.stdin.on("end", () => process.exit(1)).resume().unref()';

const spawnedServers = [];
afterAll(() =>
  Promise.all(spawnedServers.map((server) => server.sendSignal('SIGKILL')))
);

/** Returns every required setting. `gateways` is the result of `startFakeGateways()`. */
export function buildProductionSettings(databaseUrl, gateways) {
  return {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '6',
    TRUSTED_PROXY_COUNT: '0',
    PROVIDER_API_KEY,
    ...gateways.settings,
  };
}

/**
 * Spawns the production entry point on loopback, without waiting for it to listen.
 * Its environment is `settings` alone; an undefined value omits that variable.
 */
export function spawnProductionServer(settings) {
  const child = spawn(
    process.execPath,
    [
      '--import',
      EXIT_WITH_PARENT_MODULE,
      '--import',
      'tsx',
      'server/src/main.ts',
    ],
    { cwd: PROJECT_ROOT, env: { PORT: '0', ...settings, HOST: '127.0.0.1' } }
  );
  const exitStatus = once(child, 'close').then(([exitCode, signal]) => {
    server.hasExited = true;
    return { exitCode, signal };
  });

  const server = {
    /** Standard output and standard error so far. */
    output: '',
    hasExited: false,
    /** Resolves to `{ exitCode, signal }` once `output` is complete. */
    waitForExit: () => exitStatus,
    /** Resolves like `waitForExit`. */
    sendSignal(signal) {
      child.kill(signal);
      return exitStatus;
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (server.output += text));
  }
  spawnedServers.push(server);
  return server;
}

/** Spawns a production server and returns it, with its `url`, once it listens. */
export async function startProductionServer(settings) {
  const server = spawnProductionServer(settings);
  const port = await waitUntil(() => {
    if (server.hasExited)
      throw new Error(`The server exited during startup:\n${server.output}`);
    return server.output.match(LISTENING_LOG_LINE)?.[1];
  }, STARTUP_TIMEOUT_MS);
  return Object.assign(server, { url: `http://127.0.0.1:${port}` });
}
