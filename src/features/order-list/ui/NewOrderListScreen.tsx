import {PlacePicker} from '@/entities/place/ui/PlacePicker';
import type {ScreenProps} from '@/shared/navigation/routes';
import {ScreenFrame} from '@/shared/ui/Screen';
import {ListItem} from '@/shared/ui/ListItem';
import {useNewOrderList} from '../model/useNewOrderList';
import {ItemSelector} from './ItemSelector';

export function NewOrderListScreen({
  route: {params},
  navigation,
}: ScreenProps<'NewOrderList'>) {
  const list = useNewOrderList();
  return params.placeId ? (
    <ItemSelector
      list={list}
      placeId={params.placeId}
      onChangePlace={() => navigation.setParams({placeId: undefined})}
    />
  ) : (
    <ScreenFrame title="New order list">
      <PlacePicker
        filters={{hasCallingSystem: true}}
        onSelect={place => navigation.setParams({placeId: place.id})}>
        <ListItem
          title="Which post office?"
          subtitle="Offices with a calling system take many shipments with one code."
        />
      </PlacePicker>
    </ScreenFrame>
  );
}
