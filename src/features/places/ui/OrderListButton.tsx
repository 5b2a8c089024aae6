import ListChecks from 'lucide-react-native/icons/list-checks';
import {useState} from 'react';
import {Button} from '@/components/ui/Button';
import {Modal} from '@/components/ui/Modal';
import {Text} from '@/components/ui/Text';
import {useAppNavigation} from '@/shared/navigation/routes';
import {useSession} from '@/shared/session/session';

export function OrderListButton({placeId}: {placeId: string}) {
  const navigation = useAppNavigation();
  const isVisitor = useSession(session => !session.user);
  const [dialogOpen, setDialogOpen] = useState(false);
  const closeDialog = () => setDialogOpen(false);

  function openSignIn() {
    closeDialog();
    navigation.popTo('SignIn');
  }

  return (
    <>
      <Button
        variant="outline"
        icon={ListChecks}
        label="Create order list"
        onPress={() =>
          isVisitor
            ? setDialogOpen(true)
            : navigation.navigate('NewOrderList', {placeId})
        }
      />
      {dialogOpen && (
        <Modal
          variant="dialog"
          title="Sign in to create an order list"
          onClose={closeDialog}>
          <Text tone="muted">
            An order list holds your own shipments, so it needs an account.
          </Text>
          <Button label="Sign in" onPress={openSignIn} />
          <Button variant="outline" label="Not now" onPress={closeDialog} />
        </Modal>
      )}
    </>
  );
}
