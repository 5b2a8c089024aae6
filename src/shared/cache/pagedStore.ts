import {useShallow} from 'zustand/react/shallow';
import type {Instant} from '@domain/time/types';
import {createCachedStore} from './cachedStore';

interface Pages<Item> {
  firstPage: Item[];
  olderItems: Item[];
  firstCursor?: string;
  nextCursor?: string;
  syncedAt?: Instant;
}

/**
 * Creates a cached list. A sync replaces the first page; later pages load on
 * demand.
 */
export function createPagedStore<Item extends {id: string}>(name: string) {
  const usePages = createCachedStore<Pages<Item>>(name, {
    firstPage: [],
    olderItems: [],
  });
  const getAllItems = ({firstPage, olderItems}: Pages<Item>) => [
    ...firstPage,
    ...olderItems,
  ];
  const findItem = (pages: Pages<Item>, id?: string) =>
    getAllItems(pages).find(item => item.id === id);
  const updateItems = (transform: (items: Item[]) => Item[]) =>
    usePages.setState(({firstPage, olderItems}) => ({
      firstPage: transform(firstPage),
      olderItems: transform(olderItems),
    }));
  const excludeItems = (items: Item[], excludedItems: Item[]) => {
    const ids = new Set(excludedItems.map(other => other.id));
    return items.filter(item => !ids.has(item.id));
  };

  return {
    useItems: () => usePages(useShallow(getAllItems)),
    useItem: (id?: string) => usePages(pages => findItem(pages, id)),
    useSyncedAt: () => usePages(pages => pages.syncedAt),
    useNextCursor: () => usePages(pages => pages.nextCursor),
    getItem: (id?: string) => findItem(usePages.getState(), id),

    setFirstPage: (
      firstPage: Item[],
      cursor: string | undefined,
      syncedAt: Instant,
    ) =>
      usePages.setState(pages =>
        // Loaded pages stay contiguous only if the first page's cursor is
        // unchanged.
        cursor && cursor === pages.firstCursor
          ? {
              firstPage,
              syncedAt,
              olderItems: excludeItems(pages.olderItems, firstPage),
            }
          : {
              firstPage,
              syncedAt,
              olderItems: [],
              firstCursor: cursor,
              nextCursor: cursor,
            },
      ),

    appendPage: (
      requestedCursor: string | undefined,
      page: Item[],
      nextCursor?: string,
    ) =>
      usePages.setState(pages =>
        requestedCursor === pages.nextCursor
          ? {
              olderItems: [
                ...pages.olderItems,
                ...excludeItems(page, getAllItems(pages)),
              ],
              nextCursor,
            }
          : {},
      ),

    upsertItem: (item: Item) =>
      findItem(usePages.getState(), item.id)
        ? updateItems(items =>
            items.map(other => (other.id === item.id ? item : other)),
          )
        : usePages.setState(({firstPage}) => ({
            firstPage: [item, ...firstPage],
          })),

    removeItem: (id: string) =>
      updateItems(items => items.filter(item => item.id !== id)),
  };
}
