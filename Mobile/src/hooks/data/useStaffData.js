import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useLiveTopic } from '../../Context/LiveContext';
import { staffApi } from '../../services/api/staff';
import { stylistApi } from '../../services/api/stylist';
import * as queryKeys from '../../services/queryKeys';
import { invalidate } from '../../services/refreshing';
import { useDebouncedText } from '../useDebouncedText';
import { usePages, useRecord, useSearchPages } from './useServerData';

/** New work arrives at any time, so staff lists poll for it. */
export const POLLING = { refetchInterval: 10_000 };

export function useWorkCounts() {
  return useRecord(queryKeys.staffCounts(), staffApi.counts, POLLING);
}

export function useReported(kind) {
  return usePages(queryKeys.staffReported(kind), staffApi.reported(kind), kind, POLLING);
}

export function useTeam() {
  return useRecord(queryKeys.staffTeam(), staffApi.team);
}

export function useChats() {
  return usePages(queryKeys.chats(), stylistApi.chats, 'chats');
}

export function useLiveChats() {
  const client = useQueryClient();
  const catchUp = () => invalidate(client, queryKeys.afterChatActivity);
  useLiveTopic('inbox', { catchUp, onMessage: ({ subject }) => subject === 'chats' && catchUp() });
}

export function useStaffItem(itemId) {
  return useRecord(queryKeys.staffItem(itemId), () => staffApi.item(itemId), {
    enabled: Boolean(itemId),
  });
}

/**
 * A staff list with a search box.
 * @param filtersFor gives the list's other parameters for the words searched
 */
export function useStaffSearch(field, fetchPages, filtersFor, options) {
  const [text, setText] = useState('');
  const q = useDebouncedText(text);
  const params = { q, ...filtersFor(q) };
  const list = useSearchPages(
    queryKeys.staffSearch(field, params),
    fetchPages(params),
    field,
    options,
  );
  return { list, params, searchBox: { value: text, onChange: setText } };
}
