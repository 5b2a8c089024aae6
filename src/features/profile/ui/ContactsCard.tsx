import Plus from 'lucide-react-native/icons/plus';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {useContacts, useContactsSync} from '@/entities/contact/model/store';
import {getContactItemProps} from '@/entities/contact/ui/getContactItemProps';
import {useAppNavigation} from '@/shared/navigation/routes';
import {LinkRow} from '@/shared/ui/LinkRow';
import {SyncPlaceholder} from '@/shared/ui/SyncPlaceholder';

export function ContactsCard() {
  const navigation = useAppNavigation();
  const contacts = useContacts();
  const sync = useContactsSync();
  return (
    <Card title="Recipient verification">
      <Text variant="small" tone="muted">
        Shipments sent to a verified contact appear by themselves.
      </Text>
      {contacts?.map(contact => (
        <LinkRow
          key={contact.id}
          {...getContactItemProps(contact)}
          onPress={() =>
            navigation.navigate('Contact', {contactId: contact.id})
          }
        />
      )) ?? <SyncPlaceholder sync={sync} />}
      <Button
        variant="outline"
        icon={Plus}
        label="Add phone or e-mail"
        onPress={() => navigation.navigate('Contact', {})}
      />
    </Card>
  );
}
