import { mayPostToFeed } from '@clothing-rental/rules/feed';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMessages } from '../../Context/MessagesContext';
import { useMember } from '../../Context/SessionContext';
import { closetApi } from '../../services/api/closet';
import { feedApi } from '../../services/api/feed';
import { usePages } from './useServerData';

export function useLooks(filter) {
  return usePages(['looks', filter], feedApi.looks(filter), 'looks');
}

/** Whether she may post, like and comment. Undefined for staff, and until it is known. */
export function useMayPost() {
  return useQuery({
    queryKey: ['closet'],
    queryFn: closetApi.read,
    enabled: useMember().role === 'member',
    refetchOnMount: false,
    select: ({ standing }) => mayPostToFeed(standing.subscription),
  }).data;
}

function showLike(client, lookId, isLiked) {
  function changed(look) {
    if (look?.id !== lookId || look.isLiked === isLiked) return look;
    return { ...look, isLiked, likeCount: look.likeCount + (isLiked ? 1 : -1) };
  }
  const changedPage = (page) => ({ ...page, looks: page.looks.map(changed) });

  client.setQueryData(['look', lookId], changed);
  client.setQueriesData(
    { queryKey: ['looks'] },
    (list) => list && { ...list, pages: list.pages.map(changedPage) },
  );
}

/** Likes a Look or takes the like back. It shows at once in every list, without reordering any. */
export function useLike() {
  const client = useQueryClient();
  const { showError } = useMessages();
  const show = ({ lookId, isLiked }) => showLike(client, lookId, isLiked);

  return useMutation({
    mutationKey: ['like'],
    // Quick taps must reach the server in the order that she made them.
    scope: { id: 'like' },
    mutationFn: ({ lookId, isLiked }) => feedApi.setLike(lookId, isLiked),
    onMutate: show,
    onSuccess(_reply, like) {
      // A list that was being fetched meanwhile may have put the old answer back.
      if (client.isMutating({ mutationKey: ['like'] }) === 1) show(like);
    },
    onError(error, like) {
      show({ ...like, isLiked: !like.isLiked });
      showError(error);
    },
  }).mutate;
}
