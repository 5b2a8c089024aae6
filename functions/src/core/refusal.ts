import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';
import type {Refusal} from '@domain/api/refusal';
import {asJson} from './json';

const refusalOf =
  (status: FunctionsErrorCode) =>
  (code: string, reason: string, more?: Omit<Refusal, 'code' | 'reason'>) =>
    new HttpsError(status, reason, asJson({code, reason, ...more}));

export const invalid = refusalOf('invalid-argument');
export const unauthenticated = refusalOf('unauthenticated');
export const forbidden = refusalOf('permission-denied');
export const notFound = refusalOf('not-found');
export const conflict = refusalOf('already-exists');
export const notPossible = refusalOf('failed-precondition');
export const overLimit = refusalOf('resource-exhausted');
export const busy = refusalOf('aborted');
