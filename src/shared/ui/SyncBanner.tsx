import {View} from 'react-native';
import {formatMoment} from '@domain/format';
import type {Instant} from '@domain/time/types';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import type {Sync} from '../api/useSync';
import {useServices} from '../services/context';

/** Shown when a sync fails and cached data is displayed. */
export function SyncBanner({
  sync: {error, loading, refresh},
  syncedAt,
}: {
  sync: Sync;
  syncedAt?: Instant;
}) {
  const {now} = useServices();
  if (!error || !syncedAt) {
    return null;
  }
  const cause =
    error.kind === 'offline' || error.kind === 'refused'
      ? error.message
      : 'Couldn’t refresh';
  return (
    <View className="flex-row items-center gap-2 bg-warning-soft pl-4 pr-2">
      <Text
        aria-live="polite"
        variant="small"
        tone="warning"
        className="flex-1 py-2">
        {`${cause} · last updated ${formatMoment(syncedAt, now())}`}
      </Text>
      <Button
        variant="link"
        label="Retry"
        loading={loading}
        onPress={refresh}
      />
    </View>
  );
}
