import type {Refusal} from '@domain/api/refusal';

export const OFFLINE_MESSAGE = "You're offline";

const ERROR_MESSAGES = {
  offline: OFFLINE_MESSAGE,
  timeout: 'This is taking too long. Please try again.',
  serverError: 'Something went wrong on our side. Please try again.',
  signedOut: 'Please sign in again.',
};

/** `message` is always user-facing text. */
export class BackendError extends Error {
  readonly kind: keyof typeof ERROR_MESSAGES | 'refused';
  readonly refusal?: Refusal;

  constructor(cause: keyof typeof ERROR_MESSAGES | Refusal) {
    super(typeof cause === 'string' ? ERROR_MESSAGES[cause] : cause.reason);
    this.kind = typeof cause === 'string' ? cause : 'refused';
    this.refusal = typeof cause === 'string' ? undefined : cause;
  }
}

export const toBackendError = (error: unknown) =>
  error instanceof BackendError ? error : new BackendError('serverError');

/** Returns a `catch` handler that ignores the backend error with `code`. */
export const ignoreErrorCode = (code: string) => (error: unknown) => {
  if (toBackendError(error).refusal?.code !== code) {
    throw error;
  }
};
