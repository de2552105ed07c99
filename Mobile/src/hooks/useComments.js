import { useMemo, useRef, useState } from 'react';
import { useLiveTopic } from '../Context/LiveContext';
import { feedApi } from '../services/api/feed';
import { useRecord } from './useServerData';

async function fetchAfter(lookId, cursor) {
  const { comments, nextCursor } = await feedApi.comments(lookId)(cursor);
  return nextCursor ? [...comments, ...(await fetchAfter(lookId, nextCursor))] : comments;
}

/** A Look's comments, oldest first, kept current over the socket or by polling. */
export function useComments(lookId) {
  const query = useRecord(['comments', lookId], () => fetchAfter(lookId), { gcTime: 0 });
  const [arrived, setArrived] = useState([]);
  const [deletedIds, setDeletedIds] = useState([]);
  // Only a fetch moves this on: the socket may have skipped comments before one that it brings.
  const fetchedUpTo = useRef(null);

  const add = (...comments) => setArrived((earlier) => [...earlier, ...comments]);
  const remove = (commentId) => setDeletedIds((earlier) => [...earlier, commentId]);

  useLiveTopic(`look:${lookId}`, {
    onMessage({ type, comment, commentId }) {
      if (type === 'comment' && comment.lookId === lookId) add(comment);
      if (type === 'comment_deleted') remove(commentId);
    },
    async catchUp() {
      const cursor = fetchedUpTo.current ?? query.data?.at(-1)?.id;
      const missed = await fetchAfter(lookId, cursor).catch(() => []);
      if (missed.length === 0) return;
      fetchedUpTo.current = missed.at(-1).id;
      add(...missed);
    },
  });

  const rows = useMemo(() => {
    const byId = new Map([...(query.data ?? []), ...arrived].map((row) => [row.id, row]));
    return [...byId.values()]
      .filter((comment) => !deletedIds.includes(comment.id))
      .sort((first, second) => first.id - second.id);
  }, [query.data, arrived, deletedIds]);

  const { data, error, fetchStatus, refetch } = query;
  return { data, error, fetchStatus, refetch, rows, add, remove };
}
