import {useState, type ReactNode} from 'react';
import {Button} from '@/components/ui/Button';
import {Modal} from '@/components/ui/Modal';
import {Text} from '@/components/ui/Text';
import type {Action} from '../api/useAction';
import {ErrorNotice} from './Notice';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel: string;
  action: Pick<Action, 'run'> & Partial<Action>;
  /** Renders the control that opens the dialog. */
  children(openDialog: () => void): ReactNode;
}

/** Confirms a destructive action. Stays open until `action` succeeds. */
export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  action,
  children,
}: Props) {
  const [open, setOpen] = useState(false);

  function closeDialog() {
    setOpen(false);
    action.reset?.();
  }

  return (
    <>
      {children(() => setOpen(true))}
      {open && !action.succeeded && (
        <Modal variant="dialog" title={title} onClose={closeDialog}>
          <Text tone="muted">{text}</Text>
          <ErrorNotice error={action.error} />
          <Button
            variant="danger"
            label={confirmLabel}
            loading={action.loading}
            onPress={action.run}
          />
          <Button variant="outline" label={cancelLabel} onPress={closeDialog} />
        </Modal>
      )}
    </>
  );
}
