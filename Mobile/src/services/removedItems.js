import * as queryKeys from './queryKeys';

const KEY = queryKeys.removedItemIds();
const MAX_REMEMBERED = 100;

/**
 * The items that the member has lately taken out of her closet, which Fill must not put straight
 * back.
 */
export function removedItemIds(client) {
  return client.getQueryData(KEY) ?? [];
}

export function rememberRemoved(client, itemIds) {
  client.setQueryData(KEY, [...itemIds, ...removedItemIds(client)].slice(0, MAX_REMEMBERED));
}
