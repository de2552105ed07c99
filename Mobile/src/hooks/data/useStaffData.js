import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useLiveTopic } from '../../Context/LiveContext';
import { staffApi } from '../../services/api/staff';
import { stylistApi } from '../../services/api/stylist';
import * as queryKeys from '../../services/queryKeys';
import { invalidate } from '../../services/refreshing';
import { usePausedText } from '../usePausedText';
import { usePages, useRecord, useSearchPages } from './useServerData';

/** Work arrives without anyone asking, so staff lists look again by themselves. */
export const KEPT_CURRENT = { refetchInterval: 10_000 };

export function useWorkCounts() {
  return useRecord(queryKeys.staffCounts(), staffApi.counts, KEPT_CURRENT);
}

export function useReported(kind) {
  return usePages(queryKeys.staffReported(kind), staffApi.reported(kind), kind, KEPT_CURRENT);
}

export function useTeam() {
  return useRecord(queryKeys.staffTeam(), staffApi.team);
}

export function useChats() {
  return usePages(queryKeys.chats(), stylistApi.chats, 'chats');
}

export function useChatsKeptCurrent() {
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
  const q = usePausedText(text);
  const params = { q, ...filtersFor(q) };
  const list = useSearchPages(
    queryKeys.staffSearch(field, params),
    fetchPages(params),
    field,
    options,
  );
  return { list, params, searchBox: { value: text, onChange: setText } };
}
