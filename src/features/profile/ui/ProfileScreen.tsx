import House from 'lucide-react-native/icons/house';
import LogOut from 'lucide-react-native/icons/log-out';
import User from 'lucide-react-native/icons/user';
import {useShallow} from 'zustand/react/shallow';
import {formatAddress} from '@domain/format';
import {IconBadge} from '@/components/ui/Badge';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {useProfileStore, useProfileSync} from '@/entities/profile/model/store';
import {useAppNavigation} from '@/shared/navigation/routes';
import {useSession} from '@/shared/session/session';
import {ConfirmDialog} from '@/shared/ui/ConfirmDialog';
import {LinkRow} from '@/shared/ui/LinkRow';
import {Screen} from '@/shared/ui/Screen';
import {SyncBanner} from '@/shared/ui/SyncBanner';
import {useSignOut} from '../model/useAccountActions';
import {ContactsCard} from './ContactsCard';
import {NotificationsCard} from './NotificationsCard';

export function ProfileScreen() {
  const navigation = useAppNavigation();
  const email = useSession(session => session.user?.email);
  const [{name, defaultSenderAddress}, syncedAt] = useProfileStore(
    useShallow(store => [store.profile, store.syncedAt] as const),
  );
  const sync = useProfileSync();

  return (
    <Screen
      title="Profile"
      exit="tab"
      banner={<SyncBanner sync={sync} syncedAt={syncedAt} />}>
      <Card>
        <LinkRow
          title={name || 'Add your name'}
          subtitle={email}
          leading={<IconBadge icon={User} />}
          onPress={() => navigation.navigate('EditName')}
        />
        <LinkRow
          title="Sender address"
          subtitle={
            defaultSenderAddress
              ? formatAddress(defaultSenderAddress)
              : 'Not set yet'
          }
          leading={<IconBadge icon={House} />}
          onPress={() => navigation.navigate('EditSender')}
        />
      </Card>
      <ContactsCard />
      <NotificationsCard />
      <ConfirmDialog
        title="Sign out?"
        text="Your delivery numbers and any unfinished form are removed from this phone."
        confirmLabel="Yes, sign out"
        cancelLabel="Stay signed in"
        action={useSignOut()}>
        {openDialog => (
          <Button
            variant="outline"
            icon={LogOut}
            label="Sign out"
            onPress={openDialog}
          />
        )}
      </ConfirmDialog>
      <Button
        variant="link"
        label="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
