import {MINUTE_MS} from '../time/durations';
import type {Contact} from './types';

export const CODE_DIGITS = 6;
export const CODE_VALID_MINUTES = 10;
export const MAX_ATTEMPTS = 5;
export const RESEND_AFTER_MS = MINUTE_MS;

type SentCode = Pick<Contact, 'codeSentAt' | 'attempts'>;

export const codeAgeMs = ({codeSentAt}: SentCode, now: Date) =>
  codeSentAt ? now.getTime() - Date.parse(codeSentAt) : Infinity;

export const attemptsLeft = ({attempts}: SentCode) => MAX_ATTEMPTS - attempts;

export const isCodeExpired = (code: SentCode, now: Date) =>
  attemptsLeft(code) <= 0 ||
  codeAgeMs(code, now) > CODE_VALID_MINUTES * MINUTE_MS;
