import type {Call, Nothing} from '@domain/api/call';
import type {PushMessage} from '@domain/notification/types';
import type {Instant} from '@domain/time/types';

export interface OutboxMessage {
  channel: 'mail' | 'sms' | 'push';
  /** An e-mail, a phone number or a push token. */
  to: string;
  text: string;
  sentAt: Instant;
  push?: PushMessage;
}

/** The calls that exist only under the dev entry. */
export interface DevCalls {
  devGetOutbox: Call<{to?: string}, {messages: OutboxMessage[]}>;
  devSetClock: Call<{now: Instant | null}, Nothing>;
  /** `now` sets the time for this run alone. */
  devRunJob: Call<{name: string; now?: Instant}, Nothing>;
}
