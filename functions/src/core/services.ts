import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {Device, PushMessage} from '@domain/notification/types';

/** Every sender rejects when it could not hand its message over. */
export interface MailSender {
  send(mail: {to: string; subject: string; text: string}): Promise<void>;
}

export interface SmsSender {
  send(sms: {to: string; text: string}): Promise<void>;
}

export interface PushSender {
  send(device: Device, message: PushMessage): Promise<void>;
}

/** All that the functions need from outside. An entry point hands it in. */
export interface Services {
  db: Firestore;
  auth: Auth;
  clock: {now(): Promise<Date>};
  mail?: MailSender;
  sms?: SmsSender;
  push?: PushSender;
}

/** The services for one call or job, with the time at which it began. */
export interface Context extends Omit<Services, 'clock'> {
  now: Date;
}

export interface UserContext extends Context {
  uid: string;
}
