import {yupResolver} from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type {AnyObjectSchema, InferType} from 'yup';

/** A form that stores raw input and submits the values cast by `schema`. */
export function useSchemaForm<
  InputValues extends FieldValues,
  Schema extends AnyObjectSchema,
>(schema: Schema, initialValues: InputValues) {
  return useForm<InputValues, unknown, InferType<Schema>>({
    resolver: yupResolver(
      schema,
      {stripUnknown: true, disableStackTrace: true},
      {mode: 'sync'},
    ) as Resolver<InputValues, unknown, InferType<Schema>>,
    defaultValues: initialValues as DefaultValues<InputValues>,
    mode: 'all',
  });
}
