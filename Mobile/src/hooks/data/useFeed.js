import { mayPostToFeed } from '@clothing-rental/rules/feed';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMessages } from '../../Context/MessagesContext';
import { useMember } from '../../Context/SessionContext';
import { closetApi } from '../../services/api/closet';
import { feedApi } from '../../services/api/feed';
import { editInPlace, inPages } from '../../services/editInPlace';
import * as queryKeys from '../../services/queryKeys';
import { usePages } from './useServerData';

export function useLooks(filter, options) {
  return usePages(queryKeys.looks(filter), feedApi.looks(filter), 'looks', options);
}

/** Whether the member may post, like and comment. Undefined for staff, and until it is known. */
export function useMayPost() {
  return useQuery({
    queryKey: queryKeys.closet(),
    queryFn: closetApi.read,
    enabled: useMember().role === 'member',
    refetchOnMount: false,
    select: ({ standing }) => mayPostToFeed(standing.subscription),
  }).data;
}

/** Changes a Look wherever it is loaded, without reordering any list. */
export function changeLook(client, lookId, changesTo) {
  const changed = (look) => (look.id === lookId ? { ...look, ...changesTo(look) } : look);
  editInPlace(client, queryKeys.look(lookId), changed);
  editInPlace(client, queryKeys.looks(), inPages('looks', changed));
}

function withLike(look, isLiked) {
  return { isLiked, likeCount: look.likeCount - Number(look.isLiked) + Number(isLiked) };
}

/** Likes a Look or takes the like back. It shows at once. */
export function useLike() {
  const client = useQueryClient();
  const { showError } = useMessages();
  const show = ({ lookId, isLiked }) =>
    changeLook(client, lookId, (look) => withLike(look, isLiked));

  return useMutation({
    mutationKey: queryKeys.setLike(),
    // Quick taps must reach the server in the order that the member made them.
    scope: { id: 'like' },
    mutationFn: ({ lookId, isLiked }) => feedApi.setLike(lookId, isLiked),
    onMutate: show,
    onSuccess(_reply, like) {
      // A list that was being fetched meanwhile may have put the old answer back.
      if (client.isMutating({ mutationKey: queryKeys.setLike() }) === 1) show(like);
    },
    onError(error, { lookId }) {
      // Each failure toggles the like once, so any run of failed taps ends where it began.
      changeLook(client, lookId, (look) => withLike(look, !look.isLiked));
      showError(error);
    },
  }).mutate;
}
