import { z } from 'zod';
import { DEFAULT_POOL_SIZE } from './database/pool';

const requiredText = z.string('is missing').trim().min(1, 'is missing');
const requiredInteger = requiredText
  .regex(/^\d+$/, 'must be a non-negative integer')
  .transform(Number);
const gatewayUrl = requiredText.pipe(
  z
    .url()
    .regex(
      /^(https:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/,
      'must use HTTPS unless its host is the loopback address'
    )
);

const settingsSchema = z.object({
  DATABASE_URL: requiredText,
  DATABASE_POOL_SIZE: requiredInteger
    .pipe(z.int().min(2))
    .default(DEFAULT_POOL_SIZE),
  HOST: requiredText.default('0.0.0.0'),
  PORT: requiredInteger.pipe(z.int().max(65_535)).default(3000),
  // No default: a wrong count either merges all clients into one rate limit or lets them forge addresses.
  TRUSTED_PROXY_COUNT: requiredInteger,
  PROVIDER_API_KEY: requiredText.pipe(
    z.string().min(32, 'must have at least 32 characters')
  ),
  PAYMENT_GATEWAY_URL: gatewayUrl,
  PAYMENT_GATEWAY_API_KEY: requiredText,
  SMS_GATEWAY_URL: gatewayUrl,
  SMS_GATEWAY_API_KEY: requiredText,
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every missing or invalid variable. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    ({ path, message }) => `  ${path.join('.')}: ${message}`
  );
  throw new Error(
    ['Invalid settings (see docs/deployment.md):', ...lines].join('\n')
  );
}
