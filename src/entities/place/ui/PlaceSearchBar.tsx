import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Input} from '@/components/ui/Input';
import {Text} from '@/components/ui/Text';
import type {PlaceSearch} from '../model/usePlaceSearch';

export function PlaceSearchBar({
  search: {text, setText, nearMe},
}: {
  search: PlaceSearch;
}) {
  function searchNearMe() {
    setText('');
    nearMe.requestPosition();
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <View className="grow-[99] basis-32 flex-row">
          <Input
            aria-label="Search by address or town"
            placeholder="Address or town"
            enterKeyHint="search"
            value={text}
            onChangeText={setText}
          />
        </View>
        {!nearMe.denied && (
          <Button
            variant="outline"
            icon={LocateFixed}
            label="Near me"
            loading={nearMe.loading}
            onPress={searchNearMe}
            className="grow px-3"
          />
        )}
      </View>
      {(nearMe.denied || nearMe.failed) && (
        <Text aria-live="polite" variant="small" tone="muted">
          {`${nearMe.denied ? 'Location is off for Holub' : 'Your position could not be found'}. Search by address or town.`}
        </Text>
      )}
    </View>
  );
}
