import type {Direction} from '@domain/shipment/types';
import {ShipmentCard} from '@/entities/shipment/ui/ShipmentCard';
import {useNow} from '@/shared/lib/useNow';
import {SyncBanner} from '@/shared/ui/SyncBanner';
import {SyncedList} from '@/shared/ui/SyncedList';
import {useShipmentList} from '../model/useShipmentList';
import {EmptyList} from './EmptyList';

export function ShipmentList({
  route: {name: direction},
}: {
  route: {name: Direction};
}) {
  const {shipments, syncedAt, sync, nextPage} = useShipmentList(direction);
  const now = useNow();
  return (
    <>
      <SyncBanner sync={sync} syncedAt={syncedAt} />
      <SyncedList
        testID={`${direction}-list`}
        data={shipments}
        renderItem={({item}) => <ShipmentCard shipment={item} now={now} />}
        sync={sync}
        loaded={syncedAt !== undefined}
        nextPage={nextPage}
        emptyState={<EmptyList direction={direction} />}
      />
    </>
  );
}
