import { useEffect, useMemo, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { catalogApi } from '../../services/api/catalog';
import * as queryKeys from '../../services/queryKeys';
import { useDebouncedText } from '../useDebouncedText';
import { useChange, useSearchPages } from './useServerData';

const SETTLED_AFTER_MS = 3000;
const FRESH_FOR_MS = 60_000;

/**
 * Browse's search. Each search is a query of its own, so a late reply cannot replace a newer one.
 */
export function useSearch() {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState({});
  const wasDeleting = useRef(false);
  const query = text.trim();
  const debouncedQuery = useDebouncedText(text);

  const search = useMemo(() => ({ query: debouncedQuery, filters }), [debouncedQuery, filters]);
  const results = useSearchPages(queryKeys.search(search), catalogApi.search(search), 'items', {
    staleTime: FRESH_FOR_MS,
  });

  const { mutate } = useChange(catalogApi.rememberSearch, {
    refreshes: queryKeys.afterSearchHistoryChange,
  });
  const remember = useDebouncedCallback(mutate, SETTLED_AFTER_MS);
  const isBlank = !query && Object.keys(filters).length === 0;

  useEffect(() => {
    if (isBlank) remember.cancel();
    else remember({ query, filters });
  }, [query, filters, isBlank, remember]);

  /** Saves the search to history once it is submitted or replaced, or a result is opened. */
  const settle = remember.flush;

  function type(next) {
    const isGoingOn = next.trim().startsWith(query);
    const hasSeenResults = query === debouncedQuery && !wasDeleting.current;
    if (!isGoingOn && hasSeenResults) settle();
    wasDeleting.current = !isGoingOn && query.startsWith(next.trim());
    setText(next);
  }

  function filter(next) {
    const isNarrowing = Object.entries(filters).every(([name, value]) => next[name] === value);
    if (!isNarrowing) settle();
    setFilters(next);
  }

  function replace(next) {
    settle();
    setText(next.query);
    setFilters(next.filters);
  }

  return { text, type, filters, filter, isBlank, search, results, settle, replace };
}
