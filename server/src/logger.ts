import { pino, type Level, type Logger } from 'pino';

/**
 * Keeps only the parts of an error that cannot quote input. The messages and details of PostgreSQL,
 * JSON and schema errors can contain a CPF or a phone number.
 */
function serializeError(error: Error & Record<string, unknown>): object {
  return {
    name: error.name,
    code: error.code,
    gatewayStatus: error.gatewayStatus,
    constraint: error.constraint,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
    cause: error.cause
      ? serializeError(error.cause as typeof error)
      : undefined,
  };
}

/** Log an error as `logger.error({ error }, 'Fixed text')`. */
export function createLogger(level: Level | 'silent' = 'info'): Logger {
  return pino({ level, serializers: { error: serializeError } });
}
