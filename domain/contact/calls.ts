import type {Call, Nothing} from '../api/call';
import type {Contact, ContactKind} from './types';

export interface ContactCalls {
  getContacts: Call<Nothing, {contacts: Contact[]}>;
  sendCode: Call<{kind: ContactKind; value: string}, {contact: Contact}>;
  confirmCode: Call<{contactId: string; code: string}, {contact: Contact}>;
  removeContact: Call<{contactId: string}, Nothing>;
}
