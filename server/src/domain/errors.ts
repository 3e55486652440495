/** Messages by request field path, such as `rentPaise` or `houseRules.2`. */
export type FieldErrors = Record<string, string>;

/** A refusal. The app shows `message` to the user, and programs branch on `code`. */
export abstract class DomainError extends Error {
  abstract readonly status: number;

  constructor(
    readonly code: string,
    message: string,
    readonly fieldErrors?: FieldErrors
  ) {
    super(message);
  }
}

export class UnauthorizedError extends DomainError {
  readonly status = 401;

  constructor(message = 'Sign in to continue.') {
    super('unauthorized', message);
  }
}

export class ForbiddenError extends DomainError {
  readonly status = 403;

  constructor(message = 'You do not have access to this.', code = 'forbidden') {
    super(code, message);
  }
}

export class NotFoundError extends DomainError {
  readonly status = 404;

  /** @param recordName The record in the user's words, such as "home" or "booking". */
  constructor(recordName: string) {
    super('not_found', `We could not find this ${recordName}.`);
  }
}

/** The request is valid, but the current state of a record does not allow it. */
export class ConflictError extends DomainError {
  readonly status = 409;
}

export class PayloadTooLargeError extends DomainError {
  readonly status = 413;

  constructor(message: string) {
    super('payload_too_large', message);
  }
}

export class ValidationError extends DomainError {
  readonly status = 422;

  constructor(fieldErrors: FieldErrors) {
    super('validation_failed', Object.values(fieldErrors)[0] ?? 'Check your input.', fieldErrors);
  }
}

export class RateLimitError extends DomainError {
  readonly status = 429;

  constructor(readonly retryAfterSeconds: number) {
    super('rate_limited', `Too many requests. Try again in ${retryAfterSeconds} seconds.`);
  }
}

/** A dependency of the server did not answer. The same request can succeed later. */
export class UnavailableError extends DomainError {
  readonly status = 503;
}
