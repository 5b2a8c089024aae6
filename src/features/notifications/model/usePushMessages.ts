import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {Platform} from 'react-native';
import {deviceSchema} from '@domain/notification/schemas';
import {useProfileStore} from '@/entities/profile/model/store';
import type {Backend} from '@/shared/api/backend';
import {refetchQueries} from '@/shared/api/queryClient';
import {useAppNavigation} from '@/shared/navigation/routes';
import {useServices} from '@/shared/services/context';
import type {PushChannel} from '@/shared/services/types';
import {useSession} from '@/shared/session/session';

async function registerDevice(push: PushChannel, backend: Backend) {
  const device = deviceSchema.cast({
    pushToken: await push.register(),
    platform: Platform.OS,
  });
  // Stored before the call, so sign-out can unregister even if the response is
  // lost.
  useProfileStore.setState({device});
  return backend.call('registerDevice', device);
}

/**
 * Registers the device, refetches on each message and opens a tapped
 * notification's shipment.
 */
export function usePushMessages() {
  const {push, backend} = useServices();
  const navigation = useAppNavigation();
  const client = useQueryClient();
  const uid = useSession(session => session.user?.uid);

  // A query, so that a failed registration is retried on focus and reconnect.
  useQuery({
    queryKey: ['device'],
    queryFn: push ? () => registerDevice(push, backend) : skipToken,
    enabled: query => query.state.data === undefined,
  });

  useEffect(
    () =>
      push?.onMessage(({userId}) => {
        if (userId === uid) {
          refetchQueries(client, ['shipments']);
          refetchQueries(client, ['submissions']);
        }
        return userId === uid;
      }),
    [push, uid, client],
  );

  useEffect(
    () =>
      push?.onOpen(({userId, shipmentId}) => {
        if (userId === uid) {
          navigation.push('Shipment', {shipmentId});
        }
      }),
    [push, uid, navigation],
  );
}
