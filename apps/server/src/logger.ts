import { pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

const DIAGNOSTIC_PROPERTIES = [
  'code',
  'syscall',
  'constraint',
  'table',
  'routine',
  'responseCode',
  'exitCode',
  'signal',
];

/**
 * Keeps an error's type, codes and stack frames. Its message is dropped: those of PostgreSQL, SMTP
 * servers and parsers quote their input, which can be an address or a family's text.
 */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const properties = Object.entries(error).filter(([name]) => DIAGNOSTIC_PROPERTIES.includes(name));
  return {
    type: error.constructor.name,
    ...Object.fromEntries(properties),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4})at .*/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Libraries log an error under its own message, as pino does by default, and quote URLs. */
function sanitizeMessage(fields: unknown, message: string | undefined): string {
  const error = fields instanceof Object && 'err' in fields ? fields.err : fields;
  if (!message || (error instanceof Error && message === error.message)) return 'Library event';
  return message.replace(/\/\S+/g, '<path>');
}

export function createLogger(
  { LOG_LEVEL }: Pick<Config, 'LOG_LEVEL'>,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level: LOG_LEVEL,
      timestamp: stdTimeFunctions.isoTime,
      serializers: { err: serializeError },
      // Fastify and its plugins log a URL under these keys, and a URL can hold a credential.
      redact: { paths: ['req', 'path', 'url'], remove: true },
      hooks: {
        logMethod([fields, message], method) {
          if (typeof fields === 'string') method.call(this, {}, sanitizeMessage({}, fields));
          else method.call(this, fields, sanitizeMessage(fields, message));
        },
      },
    },
    destination,
  );
}
