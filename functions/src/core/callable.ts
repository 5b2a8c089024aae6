import {FirebaseAuthError, type Auth} from 'firebase-admin/auth';
import {onCall} from 'firebase-functions/https';
import {ACCESS, REGION, type Access} from '@domain/api/calls';
import type {Endpoint} from './endpoint';
import {asJson} from './json';
import {parseInput} from './parseInput';
import {forbidden, unauthenticated} from './refusal';
import type {Services} from './services';

// Any other failure is Auth's own trouble, and must not sign the user out.
const REFUSED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
];

const signInAgain = () =>
  unauthenticated('unauthenticated', 'Please sign in again.');

async function identify(auth: Auth, access: Access, rawToken?: string) {
  if (access === 'public') {
    return {};
  }
  if (!rawToken) {
    throw signInAgain();
  }
  const token = await auth.verifyIdToken(rawToken, true).catch(error => {
    throw error instanceof FirebaseAuthError &&
      REFUSED_TOKEN_CODES.includes(error.code)
      ? signInAgain()
      : error;
  });
  if (access === 'operator' && token.role !== 'operator') {
    throw forbidden('operatorOnly', 'Only the postal operator can do this.');
  }
  return {uid: token.uid};
}

/** The one way in: verifies the token, checks the role and validates the input. */
export const toCallable = (
  {name, schema, handle, resources}: Endpoint,
  {clock, ...services}: Services,
) =>
  onCall({region: REGION, ...resources}, async request => {
    const [caller, now] = await Promise.all([
      identify(services.auth, ACCESS[name], request.auth?.rawToken),
      clock.now(),
    ]);
    const input = parseInput(schema, request.data);
    return asJson(await handle(input, {...services, ...caller, now}));
  });
