import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database';
import lockfile from '../../package-lock.json';
import { createHttpClient } from '../support/httpClient';
import {
  buildNpmLaunch,
  PROJECT_ROOT,
  spawnProductionServer,
} from '../support/productionServer';
import { setUpProductionEnvironment } from './productionEnvironment';
import { createSalesperson } from './realDateFactories';

const environment = setUpProductionEnvironment();
let directory;

beforeAll(() => {
  execFileSync('npm', ['run', 'build'], { cwd: PROJECT_ROOT });
  directory = mkdtempSync(path.join(tmpdir(), 'folego-server-'));
  cpSync(path.join(PROJECT_ROOT, 'build'), directory, {
    recursive: true,
    verbatimSymlinks: true,
  });
});
afterAll(() => rmSync(directory, { recursive: true }));

function listCopiedLockfileEntries() {
  return Object.entries(lockfile.packages).filter(
    ([location]) =>
      location.includes('node_modules/') &&
      existsSync(path.join(directory, location, 'package.json'))
  );
}

describe('a copy of the build outside the checkout', () => {
  test('takes under 100 MB', () => {
    const kilobytes = parseInt(execFileSync('du', ['-sk', directory]));

    expect(kilobytes).toBeLessThan(97_000);
  });

  test.each(['react-native', 'tsx', 'typescript'])('has no %s', (name) => {
    expect(existsSync(path.join(directory, 'node_modules', name))).toBe(false);
  });

  test("has each package at the lockfile's version", () => {
    expect.hasAssertions();
    for (const [location, { version }] of listCopiedLockfileEntries()) {
      const manifest = readFileSync(
        path.join(directory, location, 'package.json')
      );
      expect([location, JSON.parse(manifest).version]).toEqual([
        location,
        version,
      ]);
    }
  });

  test('pays an advance', async () => {
    const server = await environment.startServer(
      {},
      buildNpmLaunch('start', directory)
    );
    const employee = await createSalesperson(server);

    const advance = await employee.drawAdvance({ type: 'commission' });

    expect(advance.status).toBe('paid');
    expect(environment.gateways.payment.payments).toMatchObject([
      { id: advance.id, amountCents: 19500 },
    ]);
  });
});

test.each([
  ['the checkout', () => PROJECT_ROOT],
  ['a copy of the build', () => directory],
])(
  'SIGTERM to `npm start` in %s stops the server',
  async (_name, getDirectory) => {
    const server = await environment.startServer(
      {},
      buildNpmLaunch('start', getDirectory())
    );

    const { exitCode } = await server.sendSignal('SIGTERM');

    expect(exitCode).toBe(0);
    expect(server.output).toContain('Server is stopping');
  }
);

describe('with MIGRATE_ON_START=false on an empty database', () => {
  let settings;

  beforeEach(async () => {
    settings = {
      MIGRATE_ON_START: 'false',
      DATABASE_URL: await createTemporaryDatabase(),
    };
  });
  afterEach(() => dropDatabase(settings.DATABASE_URL));

  test('the server refuses to start', async () => {
    expect(await environment.runUntilExit(settings)).toEqual({
      exitCode: 1,
      output: expect.stringContaining('Run "npm run migrate" first'),
    });
  });

  test('the server starts after `npm run migrate` with DATABASE_URL alone', async () => {
    await spawnProductionServer(
      { DATABASE_URL: settings.DATABASE_URL },
      buildNpmLaunch('migrate', directory)
    ).waitForExit();

    const { url } = await environment.startServer(settings);

    expect((await createHttpClient(url).get('/health')).status).toBe(204);
  });
});
