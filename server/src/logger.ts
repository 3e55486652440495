import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** A DrizzleQueryError has the query's parameters, which can be personal data, in its message. */
export function removeQueryParameters(error: Error): Error {
  if (!(error instanceof DrizzleQueryError)) return error;
  return new Error(`${error.cause?.message} in query: ${error.query}`);
}

/** Keeps no other property of the error: PostgreSQL's `detail` holds row values. */
export function serializeError(error: Error): { type: string; message: string; stack?: string } {
  const { message, stack } = removeQueryParameters(error);
  return { type: error.constructor.name, message, stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
