import type { AxiosError } from 'axios';
import type { ErrorResponse } from '../types/api';

const GENERIC_MESSAGE = 'Something went wrong. Try again.';

/** A failed request. `message` is in the user's words. `status` is null if no response arrived. */
export class ApiError extends Error {
  readonly status: number | null;
  /** The server's error code, or `timeout` or `unreachable`. */
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor(status: number | null, { code, message, fieldErrors = {} }: ErrorResponse) {
    super(message);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export function toApiError({ response, code }: AxiosError<ErrorResponse | undefined>): ApiError {
  if (response) {
    // A proxy's error page has no `code`.
    const fallback = { code: 'unexpected_response', message: GENERIC_MESSAGE };
    return new ApiError(response.status, response.data?.code ? response.data : fallback);
  }
  if (code === 'ETIMEDOUT') {
    return new ApiError(null, { code: 'timeout', message: 'This is taking too long.' });
  }
  return new ApiError(null, {
    code: 'unreachable',
    message: 'We could not reach Chaabi. Check your connection.',
  });
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** The record is gone, or is no longer the user's to see, so a retry cannot succeed. */
export function isAccessLost(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'forbidden');
}

/** An adapter's failure whose `message` is in the user's words. */
export class DeviceError extends Error {}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof DeviceError
    ? error.message
    : GENERIC_MESSAGE;
}
