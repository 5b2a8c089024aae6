import {randomUUID} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions/logger';
import {
  CODE_DIGITS,
  CODE_VALID_MINUTES,
  RESEND_AFTER_MS,
} from '@domain/contact/rules';
import {sendCodeSchema} from '@domain/contact/schemas';
import type {ContactKind} from '@domain/contact/types';
import {DAY_MS, HOUR_MS} from '@domain/time/durations';
import {retryOnConflict} from '../core/conflicts';
import {digest} from '../core/digest';
import {endpoint} from '../core/endpoint';
import {readQuota, type Limit} from '../core/quota';
import {randomDigits} from '../core/randomCode';
import {notPossible} from '../core/refusal';
import type {UserContext} from '../core/services';
import {readOwners} from './owners';
import {contacts, toContact, verificationCodes} from './store';

// The longest wait comes first, since a refusal names the first limit that is reached.
const DESTINATION_LIMITS: Limit[] = [
  {
    count: 10,
    windowMs: DAY_MS,
    code: 'dailyLimit',
    reason:
      'A contact can get at most 10 codes a day. Please try again tomorrow.',
  },
  {
    count: 5,
    windowMs: HOUR_MS,
    code: 'hourlyLimit',
    reason:
      'A contact can get at most 5 codes an hour. Please try again later.',
  },
  {
    count: 1,
    windowMs: RESEND_AFTER_MS,
    code: 'resendTooSoon',
    reason: 'Wait 60 seconds before you ask for another code.',
  },
];

const ACCOUNT_LIMITS: Limit[] = [
  {
    count: 5,
    windowMs: HOUR_MS,
    code: 'hourlyLimit',
    reason: 'You can ask for at most 5 codes an hour. Please try again later.',
  },
];

const CHANNEL_NAMES = {phone: 'SMS', email: 'e-mail'};

function senderFor(kind: ContactKind, {mail, sms}: UserContext) {
  if (kind === 'phone' && sms) {
    return (to: string, text: string) => sms.send({to, text});
  }
  if (kind === 'email' && mail) {
    return (to: string, text: string) =>
      mail.send({to, text, subject: 'Your Holub verification code'});
  }
  throw notPossible(
    'channelUnavailable',
    `Verification by ${CHANNEL_NAMES[kind]} is not available at the moment.`,
  );
}

/** Counts the send before it happens, so that parallel calls can't pass a limit together. */
const reserveSend = (context: UserContext, value: string) =>
  retryOnConflict(async () => {
    const [destination, account] = await Promise.all([
      readQuota(context, ['codeTo', value], DESTINATION_LIMITS),
      readQuota(context, ['codeFor', context.uid], ACCOUNT_LIMITS),
    ]);
    const batch = context.db.batch();
    destination.count(batch);
    account.count(batch);
    await batch.commit();
    return destination;
  });

export const sendCode = endpoint(
  'sendCode',
  sendCodeSchema,
  async ({kind, value}, context) => {
    const {db, uid, now} = context;
    const contact = {
      id: digest(uid, value),
      userId: uid,
      kind,
      value,
      attempts: 0,
    };
    const ownerId = (await readOwners(db, [value]))(value);
    if (ownerId === uid) {
      return {contact: toContact(contact, ownerId, now)};
    }

    const send = senderFor(kind, context);
    const destinationQuota = await reserveSend(context, value);
    const code = randomDigits(CODE_DIGITS);
    try {
      await send(
        value,
        `Your Holub code is ${code}. It is valid for ${CODE_VALID_MINUTES} minutes. Never share it.`,
      );
    } catch (error) {
      logger.error('A verification code was not sent', error);
      await destinationQuota.giveBack();
      throw notPossible(
        'deliveryFailed',
        `The ${CHANNEL_NAMES[kind]} could not be sent. Check the contact and try again.`,
      );
    }

    const sent = {...contact, codeSentAt: now.toISOString()};
    const salt = randomUUID();
    await db
      .batch()
      .set(contacts(db).doc(sent.id), sent)
      .set(verificationCodes(db).doc(sent.id), {
        userId: uid,
        salt,
        hash: digest(salt, code),
        deleteAt: Timestamp.fromMillis(now.getTime() + HOUR_MS),
      })
      .commit();
    return {contact: toContact(sent, ownerId, now)};
  },
);
