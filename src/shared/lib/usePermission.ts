import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useServices} from '../services/context';
import type {PermissionState, Services} from '../services/types';

/** Returns the permission state, rechecked when the app resumes. */
export function usePermission(name: keyof Services['permissions']) {
  const permission = useServices().permissions[name];
  const client = useQueryClient();
  const {data: state} = useQuery({
    queryKey: ['permission', name],
    async queryFn({queryKey}): Promise<PermissionState> {
      const currentState = await permission.check();
      // Android reports a blocked permission only as the result of a request.
      return currentState === 'undecided' &&
        client.getQueryData(queryKey) === 'denied'
        ? 'denied'
        : currentState;
    },
  });

  const request = useCallback(async () => {
    const result = await permission.request();
    await client.cancelQueries({queryKey: ['permission', name]});
    client.setQueryData(['permission', name], result);
    return result === 'granted';
  }, [permission, client, name]);

  return {state, request};
}
