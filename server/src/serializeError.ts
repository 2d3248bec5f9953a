import { isConnectionFailure } from './database/errors';

/** These signal a defect in the code, which is hard to find without the message. */
const PROGRAMMING_ERROR_NAMES = ['TypeError', 'RangeError', 'ReferenceError'];

/** Its quoted text is an identifier from the source code. */
const PROPERTY_ACCESS_MESSAGE =
  /^Cannot (read|set) properties of (null|undefined) \(\w+ '(\d|[a-z][a-zA-Z]*)'\)$/;

const QUOTED_TEXT = /['"].*['"]/s;
/** V8 and Node.js write a value without quotes after these words. */
const UNQUOTED_VALUE = /(?<=(Received|search for|Iterator value) ).*/s;
const NUMBER_OR_EMAIL = /\S*(\d{3}|@)\S*/g;

/**
 * Keeps only the parts of an error that hold no input. The messages and details of PostgreSQL,
 * JSON and schema errors can contain a CPF or a phone number.
 */
export function serializeError(error: Error & Record<string, unknown>): object {
  return {
    name: error.name,
    message: getSafeMessage(error),
    code: error.code,
    gatewayStatus: error.gatewayStatus,
    constraint: error.constraint,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
    cause: error.cause
      ? serializeError(error.cause as typeof error)
      : undefined,
  };
}

function getSafeMessage(error: Error): string | undefined {
  if (PROGRAMMING_ERROR_NAMES.includes(error.name))
    return redactValues(error.message);
  return isConnectionFailure(error) ? error.message : undefined;
}

function redactValues(message: string): string {
  if (PROPERTY_ACCESS_MESSAGE.test(message)) return message;
  return message
    .replace(UNQUOTED_VALUE, '[redacted]')
    .replace(QUOTED_TEXT, '[redacted]')
    .replace(NUMBER_OR_EMAIL, '[redacted]');
}
