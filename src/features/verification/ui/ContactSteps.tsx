import {attemptsLeft} from '@domain/contact/rules';
import type {Contact} from '@domain/contact/types';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {getContactItemProps} from '@/entities/contact/ui/getContactItemProps';
import {useAppNavigation} from '@/shared/navigation/routes';
import {ConfirmDialog} from '@/shared/ui/ConfirmDialog';
import {ErrorNotice, Notice} from '@/shared/ui/Notice';
import {ListItem} from '@/shared/ui/ListItem';
import {useRemoveContact, useResendCode} from '../model/useVerification';
import {CodeForm} from './CodeForm';

function ResendButton({contact}: {contact: Contact}) {
  const {waitSeconds, run, loading, error} = useResendCode(contact);
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        variant={contact.state === 'codeSent' ? 'outline' : 'primary'}
        label={
          waitSeconds > 0 ? `Resend code in ${waitSeconds} s` : 'Resend code'
        }
        disabled={waitSeconds > 0}
        loading={loading}
        onPress={run}
      />
    </>
  );
}

export function ContactSteps({contact}: {contact: Contact}) {
  const navigation = useAppNavigation();
  const {state} = contact;
  return (
    <>
      <Card>
        <ListItem {...getContactItemProps(contact)} />
      </Card>
      {state === 'codeSent' && (
        <CodeForm key={contact.codeSentAt} contact={contact} />
      )}
      {state === 'expired' && (
        <Notice
          tone="danger"
          text={`${attemptsLeft(contact) > 0 ? 'The code has expired' : 'No attempts are left for this code'}. Ask for a new one.`}
        />
      )}
      {state === 'unverified' && (
        <Notice
          tone="warning"
          text="Another account has verified this contact. If it is yours, verify it again."
        />
      )}
      {state === 'verified' ? (
        <>
          <Notice
            tone="success"
            text="Shipments sent to this contact appear in Incoming by themselves."
          />
          <Button label="Done" onPress={navigation.goBack} />
        </>
      ) : (
        <ResendButton contact={contact} />
      )}
      <ConfirmDialog
        title="Remove this contact?"
        text="New shipments to it no longer appear by themselves. Those in your list stay."
        confirmLabel="Remove"
        cancelLabel="Keep"
        action={useRemoveContact(contact)}>
        {openDialog => (
          <Button variant="link" label="Remove contact" onPress={openDialog} />
        )}
      </ConfirmDialog>
    </>
  );
}
