import {useMutation} from '@tanstack/react-query';
import {usePermission} from '@/shared/lib/usePermission';
import {useServices} from '@/shared/services/context';

export function useNearMe() {
  const {location} = useServices();
  const permission = usePermission('location');
  const lookup = useMutation({
    mutationFn: async () =>
      (await permission.request()) ? location.getCurrentPosition() : undefined,
  });
  return {
    position: lookup.data,
    denied: permission.state === 'denied',
    failed: lookup.isError,
    loading: lookup.isPending,
    requestPosition: () => lookup.mutate(),
  };
}
