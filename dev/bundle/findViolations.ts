export const MAX_BUNDLE_BYTES = 3_200_000;

const TOOLING_MODULE_PATTERN = /^(dev|test|bench)[\\/]|\.test\.[jt]sx?$/;

export interface Bundle {
  code: string;
  /** Relative to the repository root. */
  modulePaths: string[];
}

/** Returns one message for each reason why `bundle` must not be released. */
export function findViolations(
  bundle: Bundle,
  testCredentials: string[]
): string[] {
  const violations = [
    ...bundle.modulePaths
      .filter((modulePath) => TOOLING_MODULE_PATTERN.test(modulePath))
      .map((modulePath) => `contains the tooling module ${modulePath}`),
    ...testCredentials
      .filter((credential) => bundle.code.includes(credential))
      .map((credential) => `contains the test credential ${credential}`),
  ];
  const byteCount = Buffer.byteLength(bundle.code);
  if (byteCount > MAX_BUNDLE_BYTES) {
    violations.push(`has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  return violations;
}
