import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import type { Bundle } from './findViolations';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const REACT_NATIVE_CLI = path.join(
  ROOT_DIRECTORY,
  'node_modules/react-native/cli.js'
);
const HERMESC_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc'
);

function getHermescPath() {
  if (process.platform === 'darwin')
    return `${HERMESC_DIRECTORY}/osx-bin/hermesc`;
  if (process.platform === 'win32')
    return `${HERMESC_DIRECTORY}/win64-bin/hermesc.exe`;
  return `${HERMESC_DIRECTORY}/linux64-bin/hermesc`;
}

function runCommand(executable: string, commandArguments: string[]) {
  execFileSync(executable, commandArguments, {
    cwd: path.join(ROOT_DIRECTORY, 'app'),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Writes the release bundle, its source map, assets and bytecode to app/build/`platform`. */
export function buildBundle(
  platform: 'android' | 'ios'
): Bundle & { bytecodeByteCount: number } {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'app/build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  // -w: hermesc warns about every global that React Native defines at run time.
  runCommand(getHermescPath(), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8')
  );
  return {
    code: readFileSync(bundlePath, 'utf8'),
    modulePaths: sourceMap.sources.map((source) =>
      path.relative(ROOT_DIRECTORY, source)
    ),
    bytecodeByteCount: statSync(bytecodePath).size,
  };
}
