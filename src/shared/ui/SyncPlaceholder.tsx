import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Spinner} from '@/components/ui/Spinner';
import type {Sync} from '../api/useSync';
import {EmptyState} from './EmptyState';

/** Shown when no cached data exists: a spinner, or the error with Retry. */
export function SyncPlaceholder({
  sync: {error, loading, refresh},
}: {
  sync: Sync;
}) {
  if (!error) {
    return (
      <View className="grow items-center justify-center p-8">
        <Spinner size="large" />
      </View>
    );
  }
  const offline = error.kind === 'offline';
  return (
    <EmptyState
      icon={offline ? WifiOff : CircleAlert}
      tone="muted"
      title={error.message}
      text={offline ? 'Connect to the internet to load this.' : undefined}>
      <Button
        variant="outline"
        label="Retry"
        loading={loading}
        onPress={refresh}
      />
    </EmptyState>
  );
}
