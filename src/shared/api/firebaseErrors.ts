import {FirebaseError} from 'firebase/app';
import type {Refusal} from '@domain/api/refusal';
import {toBackendError, BackendError} from './BackendError';

const INVALID_CREDENTIALS_MESSAGE = 'The e-mail or password is not right.';
const WEAK_PASSWORD_MESSAGE =
  'Choose a longer password that is harder to guess.';

const AUTH_ERROR_MESSAGES: Record<string, string> = {
  'auth/invalid-credential': INVALID_CREDENTIALS_MESSAGE,
  'auth/wrong-password': INVALID_CREDENTIALS_MESSAGE,
  'auth/user-not-found': INVALID_CREDENTIALS_MESSAGE,
  'auth/invalid-email': 'This e-mail is not valid.',
  'auth/email-already-in-use':
    'This e-mail already has an account. Sign in, or reset its password.',
  'auth/weak-password': WEAK_PASSWORD_MESSAGE,
  'auth/password-does-not-meet-requirements': WEAK_PASSWORD_MESSAGE,
  'auth/too-many-requests': 'Too many tries. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been blocked.',
};

const hasCode = (error: unknown, ...codes: string[]) =>
  error instanceof FirebaseError && codes.includes(error.code);

export const isIdTokenRejected = (error: unknown) =>
  hasCode(error, 'functions/unauthenticated', 'unauthenticated');

export const isRefreshTokenRejected = (error: unknown) =>
  hasCode(
    error,
    'auth/user-token-expired',
    'auth/invalid-user-token',
    'auth/invalid-refresh-token',
    'auth/user-disabled',
    'auth/user-not-found',
  );

// HTTP 500 also maps to `internal`; only status 0 indicates a network error.
const isNetworkError = (error: FirebaseError) =>
  hasCode(error, 'auth/network-request-failed', 'unknown', 'unavailable') ||
  (hasCode(error, 'functions/internal') && error.message.endsWith('[0]'));

export function translateError(error: unknown) {
  if (!(error instanceof FirebaseError)) {
    return toBackendError(error);
  }
  const {code, details} = error as FirebaseError & {details?: Refusal};
  const reason = details?.reason ?? AUTH_ERROR_MESSAGES[code];
  if (reason) {
    return new BackendError({code, ...details, reason});
  }
  return new BackendError(isNetworkError(error) ? 'offline' : 'serverError');
}
