import { useQueryClient } from '@tanstack/react-query';
import { catalogApi } from '../../services/api/catalog';
import { useRecord } from './useServerData';

const LISTS_OF_ITEMS = ['forYou', 'search', 'favorites'];

function findInLists(client, itemId) {
  const inCloset = client.getQueryData(['closet'])?.entries.map((entry) => entry.item) ?? [];
  const picks = client.getQueryData(['picks']) ?? [];
  return LISTS_OF_ITEMS.flatMap((key) => client.getQueriesData({ queryKey: [key] }))
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .concat(inCloset, picks)
    .find((item) => item.id === itemId);
}

/** An item opens at once, and offline, from the list that she saw it in. */
export function useItem(itemId) {
  const client = useQueryClient();
  return useRecord(['item', itemId], () => catalogApi.item(itemId), {
    initialData: () => findInLists(client, itemId),
    initialDataUpdatedAt: 0,
  });
}

export function useVocabulary() {
  return useRecord(['vocabulary'], catalogApi.vocabulary);
}
