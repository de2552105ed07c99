import { useQueryClient } from '@tanstack/react-query';
import { catalogApi } from '../../services/api/catalog';
import { showLatestStock } from '../../services/latestStock';
import * as queryKeys from '../../services/queryKeys';
import { useChange, useRecord } from './useServerData';

function findInLists(client, itemId) {
  const inCloset =
    client.getQueryData(queryKeys.closet())?.entries.map((entry) => entry.item) ?? [];
  const picks = client.getQueryData(queryKeys.picks()) ?? [];
  return queryKeys.itemLists
    .flatMap((list) => client.getQueriesData({ queryKey: list() }))
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .concat(inCloset, picks)
    .find((item) => item.id === itemId);
}

/** An item opens at once, and offline, from the list that the member saw it in. */
export function useItem(itemId) {
  const client = useQueryClient();

  async function fetchItem() {
    const item = await catalogApi.item(itemId);
    showLatestStock(client, [item]);
    return item;
  }

  return useRecord(queryKeys.item(itemId), fetchItem, {
    initialData: () => findInLists(client, itemId),
    initialDataUpdatedAt: 0,
  });
}

export function useVocabulary() {
  return useRecord(queryKeys.vocabulary(), catalogApi.vocabulary);
}

export function useRatePreview(item, handlers) {
  return useChange((rating) => catalogApi.ratePreview(item.id, rating), {
    refreshes: queryKeys.afterPreviewRating,
    ...handlers,
  });
}
