import { useQueryClient } from '@tanstack/react-query';
import { useLiveTopic } from '../../Context/LiveContext';
import { feedApi } from '../../services/api/feed';
import { fetchAfresh } from '../../services/refreshing';
import { useRecord } from './useServerData';

async function fetchFrom(lookId, cursor) {
  const { comments, nextCursor } = await feedApi.comments(lookId)(cursor);
  return nextCursor ? [...comments, ...(await fetchFrom(lookId, nextCursor))] : comments;
}

const without = (comments, commentId) => comments.filter(({ id }) => id !== commentId);

/** A Look's comments, oldest first, kept current over the socket or by polling. */
export function useComments(lookId) {
  const client = useQueryClient();
  const queryKey = ['comments', lookId];
  const { data, error, failureReason, fetchStatus, refetch } = useRecord(queryKey, () =>
    fetchFrom(lookId),
  );
  const catchUp = () => fetchAfresh(client, queryKey);

  function apply(change) {
    client.setQueryData(queryKey, (comments) => comments && change(comments));
    // A reply that is on its way may be from before this change.
    if (client.isFetching({ queryKey })) catchUp();
  }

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

  return { data, error, failureReason, fetchStatus, refetch, rows: data ?? [], add };
}
