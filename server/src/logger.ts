import { pino, type LevelWithSilent, type Logger } from 'pino';
import { serializeError } from './serializeError';

/** Log an error as `logger.error({ error }, 'Fixed text')`. */
export function createLogger(level: LevelWithSilent = 'info'): Logger {
  return pino({ level, serializers: { error: serializeError } });
}
