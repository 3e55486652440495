import { DrizzleQueryError } from 'drizzle-orm';

/** PostgreSQL's connection and shutdown codes, then the socket errors. */
const CODE_PATTERN = /^(0800\d|57P0[123]|ECONNREFUSED|ECONNRESET|EPIPE)$/;

/** node-postgres gives these errors no code. */
const MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** True if the connection was lost or could not be opened, so the same query can succeed later. */
export function isConnectionError(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return false;
  return 'code' in cause
    ? CODE_PATTERN.test(String(cause.code))
    : MESSAGE_PATTERN.test(cause.message);
}
