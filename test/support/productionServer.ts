import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { PROVIDER_API_KEY } from './testServer';
import { waitUntil } from './waitUntil';

export const PROJECT_ROOT = path.join(__dirname, '../..');
const STARTUP_TIMEOUT_MS = 60_000;
const LISTENING_LOG_LINE = /"port":(\d+),"msg":"Server is listening"/;

/** Standard input ends when the test process dies, even from a signal that skips its hooks. */
const EXIT_WITH_PARENT_MODULE =
  "data:text/javascript,process.stdin.on('end',()=>process.exit(1)).resume().unref()";

const NODE_OPTIONS = [
  '--max-old-space-size=512',
  `--import=${EXIT_WITH_PARENT_MODULE}`,
];

const SOURCE_LAUNCH = {
  command: [
    process.execPath,
    ...NODE_OPTIONS,
    '--import=tsx',
    'server/src/main.ts',
  ],
  directory: PROJECT_ROOT,
};

/** Returns a `launch` argument that runs an npm script in `directory`. */
export function buildNpmLaunch(script, directory) {
  const nodeOptions = `--node-options=${NODE_OPTIONS.join(' ')}`;
  return {
    command: ['npm', 'run', script, nodeOptions, '--no-update-notifier'],
    directory,
  };
}

const spawnedServers = [];
afterAll(killProductionServers);

export async function killProductionServers() {
  await Promise.all(
    spawnedServers.splice(0).map((server) => server.sendSignal('SIGKILL'))
  );
}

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
 * It inherits no setting from this process; an undefined value in `settings` omits that variable.
 */
export function spawnProductionServer(settings, launch = SOURCE_LAUNCH) {
  const [executable, ...args] = launch.command;
  const child = spawn(executable, args, {
    cwd: launch.directory,
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      ...settings,
      HOST: '127.0.0.1',
    },
  });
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
export async function startProductionServer(settings, launch) {
  const server = spawnProductionServer(settings, launch);
  const port = await waitUntil(() => {
    if (server.hasExited)
      throw new Error(`The server exited during startup:\n${server.output}`);
    return server.output.match(LISTENING_LOG_LINE)?.[1];
  }, STARTUP_TIMEOUT_MS);
  return Object.assign(server, { url: `http://127.0.0.1:${port}` });
}
