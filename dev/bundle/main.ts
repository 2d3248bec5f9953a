import { TEST_LOGINS } from '../testLogins';
import { buildBundle } from './buildBundle';
import { findViolations, MAX_BUNDLE_BYTES } from './findViolations';

const testCredentials = new Set(
  Object.values(TEST_LOGINS).flatMap(({ cpf, phone, email, password }) => [
    cpf,
    phone.replace('+55', ''),
    email,
    password,
  ])
);

function formatMegabytes(byteCount: number) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

for (const platform of ['android', 'ios'] as const) {
  console.log(`Bundling for ${platform}...`);
  const bundle = buildBundle(platform);
  console.log(
    `app/build/${platform}: ${formatMegabytes(Buffer.byteLength(bundle.code))} of minified JavaScript`,
    `(limit ${formatMegabytes(MAX_BUNDLE_BYTES)}),`,
    `${formatMegabytes(bundle.bytecodeByteCount)} of Hermes bytecode`
  );
  for (const violation of findViolations(bundle, [...testCredentials])) {
    console.error(`error: the ${platform} bundle ${violation}`);
    process.exitCode = 1;
  }
}
