import { onlineManager } from '@tanstack/react-query';

/** @param kinds one of the lists in queryKeys.js */
export function invalidate(client, kinds, options) {
  return Promise.all(
    kinds.map((kind) => client.invalidateQueries({ queryKey: kind(), ...options })),
  );
}

/** A refresh that loses the network waits for it to return. Whoever awaits this does not. */
export function untilDoneOrOffline(refreshing) {
  let stopWatching;
  const offline = new Promise((resolve) => {
    stopWatching = onlineManager.subscribe(resolve);
  });
  return Promise.race([refreshing, offline]).finally(stopWatching);
}

/**
 * Fetches data that is newer than this call: a fetch already under way may have missed something.
 */
export async function refetchLatest(client, queryKey) {
  const joinOrFetch = () => client.refetchQueries({ queryKey }, { cancelRefetch: false });
  if (client.isFetching({ queryKey })) await joinOrFetch();
  await joinOrFetch();
}

/** Applies a live event to the data that is loaded. */
export function applyLive(client, queryKey, change) {
  client.setQueryData(queryKey, (data) => data && change(data));
  // A reply that is on its way may be from before this event.
  if (client.isFetching({ queryKey })) refetchLatest(client, queryKey);
}
