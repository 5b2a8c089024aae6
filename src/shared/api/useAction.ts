import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useId} from 'react';
import {useServices} from '../services/context';
import type {Backend} from './backend';
import {toBackendError, type BackendError} from './BackendError';
import {refetchQueries, type QueryScope} from './queryClient';

export interface Action<Input = void> {
  /** Ignored while the mutation is pending, so a double tap runs it once. */
  run(input: Input): void;
  loading: boolean;
  succeeded: boolean;
  pendingInput?: Input;
  error?: BackendError;
  reset(): void;
}

export interface ActionOptions {
  /** Scopes to refetch when the mutation settles. */
  invalidates?: QueryScope[];
}

export function useAction<Input = void>(
  mutationFn: (backend: Backend, input: Input) => Promise<unknown>,
  {invalidates = []}: ActionOptions = {},
): Action<Input> {
  const {backend} = useServices();
  const client = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({
    mutationKey,
    mutationFn: (input: Input) => mutationFn(backend, input),
    // Runs on failure too: a request whose response was lost may have been
    // applied.
    onSettled() {
      for (const scope of invalidates) {
        refetchQueries(client, [scope]);
      }
    },
  });

  return {
    run(input) {
      if (!client.isMutating({mutationKey})) {
        mutation.mutate(input);
      }
    },
    loading: mutation.isPending,
    succeeded: mutation.isSuccess,
    pendingInput: mutation.isPending ? mutation.variables : undefined,
    error: mutation.error ? toBackendError(mutation.error) : undefined,
    reset: mutation.reset,
  };
}
