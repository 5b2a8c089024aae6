import type {Instant} from '../time/types';

export const CONTACT_KINDS = ['phone', 'email'] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

export interface Contact {
  id: string;
  userId: string;
  kind: ContactKind;
  /** E.164, or an e-mail in lower case. */
  value: string;
  state: 'unverified' | 'codeSent' | 'verified' | 'expired';
  codeSentAt?: Instant;
  /** Wrong tries at the current code. */
  attempts: number;
}
