import {SECOND_MS} from '@domain/time/durations';
import {useContacts, useContactsSync} from '@/entities/contact/model/store';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Screen} from '@/shared/ui/Screen';
import {ContactSteps} from './ContactSteps';
import {NewContactForm} from './NewContactForm';

export function ContactScreen({route, navigation}: ScreenProps<'Contact'>) {
  const contact = useContacts()?.find(({id}) => id === route.params.contactId);
  // Polls because the server clock determines when a code expires.
  useContactsSync({
    intervalMs: contact?.state === 'codeSent' ? 20 * SECOND_MS : undefined,
  });
  return (
    <Screen title="Verification">
      {contact ? (
        <ContactSteps contact={contact} />
      ) : (
        <NewContactForm
          onSent={({id}) => navigation.setParams({contactId: id})}
        />
      )}
    </Screen>
  );
}
