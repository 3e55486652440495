import type { NextFunction, Request, Response } from 'express';
import { isConnectionError } from '../db/connectionErrors.js';
import { findConstraintConflict } from '../db/constraintConflicts.js';
import { DomainError, PayloadTooLargeError, RateLimitError } from '../domain/errors.js';

type ErrorDescription = Pick<DomainError, 'status' | 'code' | 'message' | 'fieldErrors'>;

const INTERNAL_ERROR: ErrorDescription = {
  status: 500,
  code: 'internal_error',
  message: 'Something went wrong on our side. Try again.',
};

const CONNECTION_ERROR: ErrorDescription = {
  status: 503,
  code: 'service_unavailable',
  message: 'Chaabi is not available right now. Try again in a minute.',
};

/** Express and its body parsers mark a request that they cannot read with a 4xx `status`. */
function describeMalformedRequest(error: unknown): ErrorDescription | undefined {
  if (!(error instanceof Error && 'status' in error)) return undefined;
  if (error.status === 413) return new PayloadTooLargeError('This request is too large.');
  if (error.status !== 400 && error.status !== 415) return undefined;
  return {
    status: error.status,
    code: 'malformed_request',
    message: 'The address or the JSON body of this request is malformed.',
  };
}

function describeError(error: unknown): ErrorDescription {
  if (error instanceof DomainError) return error;
  if (isConnectionError(error)) return CONNECTION_ERROR;
  return findConstraintConflict(error) ?? describeMalformedRequest(error) ?? INTERNAL_ERROR;
}

/** The one mapping from thrown errors to HTTP. Express recognizes it by its four parameters. */
export function sendErrorResponse(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction
): void {
  const { status, code, message, fieldErrors } = describeError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  if (error instanceof RateLimitError) response.set('Retry-After', String(error.retryAfterSeconds));
  response.status(status).json({ code, message, fieldErrors });
}
