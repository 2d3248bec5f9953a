// The output keeps the checkout's layout, so every import resolves to the same package version.
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { engines } from '../../package.json';
import { dependencies, name, version } from '../package.json';

const PROJECT_ROOT = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build');
const COMPILER_OPTIONS = {
  absWorkingDir: PROJECT_ROOT,
  platform: 'node',
  target: 'node20',
  format: 'cjs',
} as const;

/** Compiles each file on its own, so that a stack frame names its source file. */
function compileServer(): void {
  const sourceDirectory = path.join(PROJECT_ROOT, 'server/src');
  const entryPoints = readdirSync(sourceDirectory, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((file) => file.endsWith('.ts') && !file.endsWith('.test.ts'))
    .map((file) => path.join(sourceDirectory, file));
  buildSync({
    ...COMPILER_OPTIONS,
    entryPoints,
    outdir: path.join(OUTPUT_DIRECTORY, 'server/src'),
  });
}

/** Bundles the few functions that core uses of its own dependencies, which take 37 MB whole. */
function compileCore(): void {
  buildSync({
    ...COMPILER_OPTIONS,
    entryPoints: {
      index: 'core/src/index.ts',
      provider: 'core/src/provider/index.ts',
    },
    bundle: true,
    external: Object.keys(dependencies),
    outdir: path.join(OUTPUT_DIRECTORY, 'node_modules/@folego/core'),
  });
}

/** Lists the directories that `npm ci` filled with the server's dependencies and theirs. */
function listDependencyDirectories(): string[] {
  const directDependencies = `#${name} > .prod:not(.workspace)`;
  const selector = `${directDependencies}, ${directDependencies} *`;
  const output = execFileSync('npm', ['query', selector], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  const packages: { location: string }[] = JSON.parse(output);
  return packages.map(({ location }) => location);
}

function copyToOutput(relativePath: string): void {
  cpSync(
    path.join(PROJECT_ROOT, relativePath),
    path.join(OUTPUT_DIRECTORY, relativePath),
    { recursive: true, verbatimSymlinks: true }
  );
}

function writeManifest(): void {
  const scripts = {
    start: 'exec node server/src/main.js',
    migrate: 'exec node server/src/migrate.js',
  };
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'package.json'),
    JSON.stringify(
      { name: 'folego-server', version, private: true, engines, scripts },
      null,
      2
    )
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
compileServer();
compileCore();
['server/migrations', ...listDependencyDirectories()].forEach(copyToOutput);
writeManifest();
console.log(`Built the server ${version} in ${OUTPUT_DIRECTORY}`);
