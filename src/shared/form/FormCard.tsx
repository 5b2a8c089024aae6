import type {ReactNode} from 'react';
import {
  FormProvider,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {ErrorNotice} from '../ui/Notice';

interface Props<InputValues extends FieldValues, OutputValues> {
  model: {
    form: UseFormReturn<InputValues, unknown, OutputValues>;
    submit(): void;
    loading: boolean;
    error?: Error;
  };
  title?: string;
  submitLabel: string;
  destructive?: boolean;
  children: ReactNode;
}

export function FormCard<InputValues extends FieldValues, OutputValues>({
  model,
  title,
  submitLabel,
  destructive,
  children,
}: Props<InputValues, OutputValues>) {
  return (
    <FormProvider {...model.form}>
      <Card title={title}>
        {children}
        <ErrorNotice error={model.error} />
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={submitLabel}
          loading={model.loading}
          onPress={model.submit}
          className="mt-1"
        />
      </Card>
    </FormProvider>
  );
}
