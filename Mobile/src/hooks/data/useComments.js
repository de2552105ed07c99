import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLiveTopic } from '../../Context/LiveContext';
import { feedApi } from '../../services/api/feed';
import * as queryKeys from '../../services/queryKeys';
import { applyLive, refetchLatest } from '../../services/refreshing';
import { changeLook } from './useFeed';
import { useRecord } from './useServerData';

async function fetchFrom(lookId, cursor) {
  const { comments, nextCursor } = await feedApi.comments(lookId)(cursor);
  return nextCursor ? [...comments, ...(await fetchFrom(lookId, nextCursor))] : comments;
}

const without = (comments, commentId) => comments.filter(({ id }) => id !== commentId);

/** A Look's comments, oldest first, kept current over the socket or by polling. */
export function useComments(lookId) {
  const client = useQueryClient();
  const queryKey = queryKeys.comments(lookId);
  const { data, error, failureReason, fetchStatus, refetch } = useRecord(queryKey, () =>
    fetchFrom(lookId),
  );
  const catchUp = () => refetchLatest(client, queryKey);
  const apply = (change) => applyLive(client, queryKey, change);

  function add(comment) {
    apply((comments) =>
      [...without(comments, comment.id), comment].sort((first, second) => first.id - second.id),
    );
  }

  useLiveTopic(`look:${lookId}`, {
    catchUp,
    onMessage({ type, comment, commentId }) {
      if (type === 'comment' && comment.lookId === lookId) add(comment);
      if (type === 'comment_deleted') apply((comments) => without(comments, commentId));
    },
  });

  const commentCount = data?.length;
  useEffect(() => {
    if (commentCount !== undefined) changeLook(client, lookId, () => ({ commentCount }));
  }, [client, lookId, commentCount]);

  return { data, error, failureReason, fetchStatus, refetch, rows: data ?? [], add };
}
