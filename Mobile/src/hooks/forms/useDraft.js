import { replaceEqualDeep, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/**
 * Something that the user is writing. It is stored with her account's cache, so it outlives the
 * screen.
 * @returns the draft, and a function that takes changes, or a function from the draft to changes
 */
export function useDraft(queryKey, blank) {
  const client = useQueryClient();
  // Not useQuery, which reports a change a tick late and would make the text's cursor jump.
  const draft = useSyncExternalStore(
    client.getQueryCache().subscribe,
    () => client.getQueryData(queryKey) ?? blank,
  );

  function change(changes) {
    const before = client.getQueryData(queryKey) ?? blank;
    const after = { ...before, ...(typeof changes === 'function' ? changes(before) : changes) };
    // Blank drafts would crowd real ones out of the device's storage.
    if (replaceEqualDeep(blank, after) === blank) client.removeQueries({ queryKey, exact: true });
    else client.setQueryData(queryKey, after);
  }

  return [draft, change];
}
