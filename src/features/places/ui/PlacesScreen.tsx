import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Chip} from '@/components/ui/Chip';
import {IconButton} from '@/components/ui/IconButton';
import {PlaceList} from '@/entities/place/ui/PlaceList';
import {PlaceSearchBar} from '@/entities/place/ui/PlaceSearchBar';
import {useAppNavigation} from '@/shared/navigation/routes';
import {useServices} from '@/shared/services/context';
import {useSession} from '@/shared/session/session';
import {ScreenFrame} from '@/shared/ui/Screen';
import {SyncBanner} from '@/shared/ui/SyncBanner';
import {usePlaceFinder} from '../model/usePlaceFinder';

const FILTERS = [
  {filter: 'office', label: 'Offices'},
  {filter: 'locker', label: 'Lockers'},
  {filter: 'openNow', label: 'Open now'},
] as const;

export function PlacesScreen() {
  const navigation = useAppNavigation();
  const {PlaceMap} = useServices();
  const isVisitor = useSession(session => !session.user);
  const {filters, toggleFilter, search, openPlace} = usePlaceFinder();
  const [mapVisible, setMapVisible] = useState(false);

  return (
    <ScreenFrame
      title="Places"
      exit={isVisitor ? 'back' : 'tab'}
      actions={
        PlaceMap && (
          <IconButton
            label={mapVisible ? 'Show list' : 'Show map'}
            icon={mapVisible ? List : MapIcon}
            onPress={() => setMapVisible(!mapVisible)}
          />
        )
      }
      banner={
        <SyncBanner
          sync={search.sync}
          syncedAt={search.places && search.syncedAt}
        />
      }
      footer={
        isVisitor && (
          <Button
            variant="outline"
            label="Sign in"
            onPress={() => navigation.popTo('SignIn')}
          />
        )
      }>
      <View className="gap-1 border-b border-divider bg-card px-4 pb-1 pt-3">
        <PlaceSearchBar search={search} />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2">
          {FILTERS.map(({filter, label}) => (
            <Chip
              key={filter}
              label={label}
              checked={filters[filter]}
              onPress={() => toggleFilter(filter)}
            />
          ))}
        </ScrollView>
      </View>
      {mapVisible && PlaceMap && search.places?.length ? (
        <PlaceMap places={search.places} onSelect={openPlace} />
      ) : (
        <PlaceList search={search} onSelect={openPlace} />
      )}
    </ScreenFrame>
  );
}
