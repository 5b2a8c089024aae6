import {useState, type ReactElement} from 'react';
import {
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import {Button} from '@/components/ui/Button';
import {useColors} from '@/components/ui/useColors';
import type {Action} from '../api/useAction';
import type {Sync} from '../api/useSync';
import {ErrorNotice} from './Notice';
import {SyncPlaceholder} from './SyncPlaceholder';

interface Props<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'ListHeaderComponent' | 'testID'
> {
  sync: Sync;
  /** True after the first successful sync, when no items means an empty list. */
  loaded: boolean;
  emptyState: ReactElement;
  /** Undefined on the last page. */
  nextPage?: Action;
}

/** A virtualised list of cards, with pull to refresh and older pages. */
export function SyncedList<Item extends {id: string}>({
  sync,
  loaded,
  emptyState,
  nextPage,
  ...listProps
}: Props<Item>) {
  const {brand, card} = useColors();
  const [refreshing, setRefreshing] = useState(false);

  function handleRefresh() {
    setRefreshing(true);
    sync.refresh().finally(() => setRefreshing(false));
  }

  return (
    <FlatList
      {...listProps}
      tabIndex={0}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      windowSize={5}
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={handleRefresh}
          tintColor={brand}
          colors={[brand]}
          progressBackgroundColor={card}
        />
      }
      ListEmptyComponent={
        loaded ? nextPage ? null : emptyState : <SyncPlaceholder sync={sync} />
      }
      onEndReached={() => !nextPage?.error && nextPage?.run()}
      ListFooterComponent={
        nextPage && (
          <View className="gap-2">
            <ErrorNotice error={nextPage.error} />
            <Button
              variant="link"
              label="Show older"
              loading={nextPage.loading}
              onPress={nextPage.run}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1, padding: 16}});
