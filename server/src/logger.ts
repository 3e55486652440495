import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

/** The SQLSTATE class whose messages quote the rejected value. */
const DATA_EXCEPTION_CLASS = '22';

function describeQueryFailure(cause: Error | undefined): string | undefined {
  return cause instanceof pg.DatabaseError && cause.code?.startsWith(DATA_EXCEPTION_CLASS)
    ? `Data exception ${cause.code}`
    : cause?.message;
}

/** A DrizzleQueryError has the query's parameters, which can be personal data, in its message. */
export function removeQueryParameters(error: Error): Error {
  if (!(error instanceof DrizzleQueryError)) return error;
  return new Error(`${describeQueryFailure(error.cause)} in query: ${error.query}`);
}

/** Keeps no other property of the error: PostgreSQL's `detail` holds row values. */
export function serializeError(error: Error): { type: string; message: string; stack?: string } {
  const { message, stack } = removeQueryParameters(error);
  return { type: error.constructor.name, message, stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
