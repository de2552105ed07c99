import * as queryKeys from './queryKeys';

const KEY = queryKeys.removedItemIds();
const REMEMBERED = 100;

/** The items that she has lately taken out of her closet, which Fill must not put straight back. */
export function turnedDownIds(client) {
  return client.getQueryData(KEY) ?? [];
}

export function turnDown(client, itemIds) {
  client.setQueryData(KEY, [...itemIds, ...turnedDownIds(client)].slice(0, REMEMBERED));
}
