import { z } from 'zod';
import { DEFAULT_POOL_SIZE } from './database/pool';
import { appVersionSchema } from './http/appVersion';
import { splitApiKeys } from './http/authentication';
import { API_NAMES } from './http/routeRegistry';

const SERVER_ROLES = [...API_NAMES, 'workers'] as const;
type ServerRole = (typeof SERVER_ROLES)[number];

const MIN_API_KEY_LENGTH = 32;

const requiredText = z.string('is missing').trim();
const requiredInteger = requiredText
  .regex(/^\d+$/, 'must be a non-negative integer')
  .transform(Number);
const port = requiredInteger.pipe(z.int().max(65_535));
const gatewayUrl = requiredText.pipe(
  z
    .url()
    .regex(
      /^(https:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/,
      'must use HTTPS unless its host is the loopback address'
    )
);

const serverRoles = requiredText
  .transform((text) => text.split(/\s*,\s*/))
  .pipe(z.array(z.enum(SERVER_ROLES)))
  .default([...SERVER_ROLES]);
const apiKeys = requiredText.pipe(
  z
    .string()
    .refine(
      (text) =>
        splitApiKeys(text).every((key) => key.length >= MIN_API_KEY_LENGTH),
      `must have at least ${MIN_API_KEY_LENGTH} characters in each key`
    )
    .refine(
      (text) => splitApiKeys(text).every((key) => !/\s/.test(key)),
      'must separate its keys with commas'
    )
);

const migrationSettingsSchema = z.object({ DATABASE_URL: requiredText });

const serverSettingsSchema = migrationSettingsSchema.extend({
  DATABASE_POOL_SIZE: requiredInteger
    .pipe(z.int().min(2))
    .default(DEFAULT_POOL_SIZE),
  HOST: requiredText.default('0.0.0.0'),
  PORT: port.default(3000),
  SERVER_ROLES: serverRoles,
  MIGRATE_ON_START: z.stringbool().default(true),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  METRICS_HOST: requiredText.default('127.0.0.1'),
  // No default: a fixed port would stop a second instance on the same host from starting.
  METRICS_PORT: port.optional(),
  MIN_APP_VERSION: appVersionSchema.optional(),
  // No default: a wrong count either merges all clients into one rate limit or lets them forge addresses.
  TRUSTED_PROXY_COUNT: requiredInteger,
  SMS_GATEWAY_URL: gatewayUrl,
  SMS_GATEWAY_API_KEY: requiredText,
});

export type ServerSettings = ReturnType<typeof parseServerSettings>;

export function parseMigrationSettings(environment: NodeJS.ProcessEnv) {
  return parseSettings(migrationSettingsSchema, environment);
}

/** The keys that can move money are required only by the role that uses them. */
export function parseServerSettings(environment: NodeJS.ProcessEnv) {
  const { SERVER_ROLES: roles } = parseSettings(
    serverSettingsSchema.pick({ SERVER_ROLES: true }),
    environment
  );
  const requireForRole = (role: ServerRole, schema: z.ZodType<string>) =>
    roles.includes(role) ? schema : schema.optional();
  return parseSettings(
    serverSettingsSchema.extend({
      PROVIDER_API_KEY: requireForRole('provider-api', apiKeys),
      PAYMENT_GATEWAY_URL: requireForRole('workers', gatewayUrl),
      PAYMENT_GATEWAY_API_KEY: requireForRole('workers', requiredText),
    }),
    environment
  );
}

/** Throws one error that names every missing or invalid variable. A blank one counts as unset. */
function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv
): Settings {
  const entries = Object.entries(environment).filter(([, value]) =>
    value?.trim()
  );
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    ({ path, message }) => `  ${String(path[0])}: ${message}`
  );
  throw new Error(
    ['Invalid settings (see docs/deployment.md):', ...lines].join('\n')
  );
}
