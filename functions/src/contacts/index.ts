import type {Subject} from '../core/endpoint';
import {confirmCode} from './confirmCode';
import {getContacts, removeContact} from './contactList';
import {sendCode} from './sendCode';

export const contactsSubject: Subject = {
  endpoints: [getContacts, sendCode, confirmCode, removeContact],
};
