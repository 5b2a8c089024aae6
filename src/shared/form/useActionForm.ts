import type {FieldValues} from 'react-hook-form';
import type {AnyObjectSchema, InferType} from 'yup';
import type {Backend} from '../api/backend';
import {useAction, type ActionOptions} from '../api/useAction';
import {useSchemaForm} from './useSchemaForm';

/** A form that passes its validated values to `mutationFn`. */
export function useActionForm<
  InputValues extends FieldValues,
  Schema extends AnyObjectSchema,
>(
  schema: Schema,
  initialValues: InputValues,
  mutationFn: (backend: Backend, values: InferType<Schema>) => Promise<unknown>,
  options?: ActionOptions,
) {
  const form = useSchemaForm(schema, initialValues);
  const action = useAction(mutationFn, options);
  return {...action, form, submit: () => form.handleSubmit(action.run)()};
}
