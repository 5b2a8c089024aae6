import type {Caller} from '@domain/api/calls';
import {readCode} from '@domain/contact/schemas';
import {callDev} from './call';

export async function readLastVerificationCode(to: string) {
  const {messages} = await callDev('devGetOutbox', {to});
  return readCode(messages[0]?.text ?? '');
}

export async function verifyPhone(call: Caller, value: string) {
  const {contact} = await call('sendCode', {kind: 'phone', value});
  await call('confirmCode', {
    contactId: contact.id,
    code: await readLastVerificationCode(contact.value),
  });
}
