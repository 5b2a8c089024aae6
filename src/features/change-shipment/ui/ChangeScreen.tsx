import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {Button} from '@/components/ui/Button';
import {useAppNavigation} from '@/shared/navigation/routes';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorNotice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import type {Change} from '../model/useChange';

interface Props {
  title: string;
  change: Change;
  onConfirm(): void;
  disabled?: boolean;
  result: {title: string; text: string};
  children: ReactNode;
}

/** Shared layout of the change screens: Confirm, the error and the result. */
export function ChangeScreen({
  title,
  change,
  onConfirm,
  disabled,
  result,
  children,
}: Props) {
  const navigation = useAppNavigation();
  return change.succeeded ? (
    <Screen title={title}>
      <EmptyState icon={Check} tone="success" {...result}>
        <Button label="Done" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  ) : (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={change.error} />
          <Button
            label="Confirm"
            loading={change.loading}
            disabled={disabled}
            onPress={onConfirm}
          />
        </>
      }>
      {children}
    </Screen>
  );
}
