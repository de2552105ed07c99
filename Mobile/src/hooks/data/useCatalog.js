import { useQueryClient } from '@tanstack/react-query';
import { catalogApi } from '../../services/api/catalog';
import { LISTS_OF_ITEMS, showLatestStock } from '../../services/latestStock';
import { useChange, useRecord } from './useServerData';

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

  async function fetchItem() {
    const item = await catalogApi.item(itemId);
    showLatestStock(client, [item]);
    return item;
  }

  return useRecord(['item', itemId], fetchItem, {
    initialData: () => findInLists(client, itemId),
    initialDataUpdatedAt: 0,
  });
}

export function useVocabulary() {
  return useRecord(['vocabulary'], catalogApi.vocabulary);
}

export function useRatePreview(item, handlers) {
  return useChange((rating) => catalogApi.ratePreview(item.id, rating), {
    refreshes: ['previews', 'ratedPreviews'],
    ...handlers,
  });
}
