import Navigation from 'lucide-react-native/icons/navigation';
import {View} from 'react-native';
import {formatAddress} from '@domain/format';
import {formatDistance} from '@domain/place/distance';
import {Badge, IconBadge} from '@/components/ui/Badge';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {PLACE_TYPE_APPEARANCE} from '@/entities/place/model/appearance';
import {useLivePlace} from '@/entities/place/model/useLivePlace';
import {QueueRow} from '@/entities/place/ui/QueueRow';
import {TodayRows} from '@/entities/place/ui/TodayRows';
import {useNow} from '@/shared/lib/useNow';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useServices} from '@/shared/services/context';
import {Screen} from '@/shared/ui/Screen';
import {SyncBanner} from '@/shared/ui/SyncBanner';
import {SyncPlaceholder} from '@/shared/ui/SyncPlaceholder';
import {ListItem} from '@/shared/ui/ListItem';
import {ValueRow} from '@/shared/ui/ValueRow';
import {OrderListButton} from './OrderListButton';
import {WeeklyHoursCard} from './WeeklyHoursCard';

export function PlaceScreen({route}: ScreenProps<'Place'>) {
  const {placeId, distanceMeters} = route.params;
  const {openDirections} = useServices();
  const {place, sync} = useLivePlace(placeId);
  const now = useNow();
  if (!place) {
    return (
      <Screen title="Place">
        <SyncPlaceholder sync={sync} />
      </Screen>
    );
  }

  const {icon, label} = PLACE_TYPE_APPEARANCE[place.type];
  return (
    <Screen
      title={place.name}
      banner={<SyncBanner sync={sync} syncedAt={place.syncedAt} />}>
      <Card>
        <ListItem
          title={label}
          subtitle={formatAddress(place.address)}
          leading={<IconBadge icon={icon} />}
        />
        {distanceMeters !== undefined && (
          <ValueRow label="Distance" value={formatDistance(distanceMeters)} />
        )}
        <TodayRows place={place} now={now} />
        <QueueRow place={place} now={now} />
      </Card>
      <Button
        icon={Navigation}
        label="Navigate"
        onPress={() => openDirections(place)}
      />
      {place.hasCallingSystem && <OrderListButton placeId={placeId} />}
      <WeeklyHoursCard place={place} />
      {place.services.length > 0 && (
        <Card title="Services">
          <View className="flex-row flex-wrap gap-2">
            {[...new Set(place.services)].map(service => (
              <Badge key={service} label={service} tone="muted" />
            ))}
          </View>
        </Card>
      )}
    </Screen>
  );
}
