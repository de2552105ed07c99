import { mayDeleteComment } from '@clothing-rental/rules/feed';
import { feedApi } from '../../services/api/feed';
import { reviewsApi } from '../../services/api/reviews';
import { staffApi } from '../../services/api/staff';

/* What each viewer can do about a Look, a comment or a review, and how it is confirmed. */

const deleting = (what, send) => ({
  icon: 'trash-can-outline',
  action: `Delete ${what}`,
  message: 'Deleting can’t be undone.',
  done: 'Deleted',
  send,
});

const blocking = (author) => ({
  icon: 'account-cancel-outline',
  action: `Block ${author.displayName}`,
  message:
    'If you block her, you won’t see each other’s Looks, comments or reviews. She isn’t told, and you can undo it in Account.',
  done: 'Blocked',
  send: () => feedApi.block(author.id),
});

const UNTIL_HIDDEN = 'After three reports it is hidden until our staff have looked at it.';
const HIDDEN_FROM_REPORTER = 'You won’t see it again, and our staff will look at it.';

const reporting = (what, outcome, send) => ({
  icon: 'flag-outline',
  action: `Report ${what}`,
  message: `Report a ${what} that is unkind, unsafe or spam. Its author isn’t told who did. ${outcome}`,
  done: 'Reported. Thank you',
  send,
});

const REMOVALS = {
  looks: {
    action: 'Remove Look',
    message: 'It leaves the feed, its photos are deleted, and she is told. This can’t be undone.',
    done: 'Look removed',
  },
  comments: {
    action: 'Remove comment',
    message: 'It is deleted, and its writer is told. This can’t be undone.',
    done: 'Comment removed',
  },
  reviews: {
    action: 'Remove review',
    message:
      'It is deleted with its photos and stars, and its writer is told. This can’t be undone.',
    done: 'Review removed',
  },
};

export const removing = (kind, post) => ({
  ...REMOVALS[kind],
  icon: 'eye-off-outline',
  send: () => staffApi.moderate(kind, post.id, 'removed'),
});

const staffChoices = (viewer, kind, post) => (viewer.role === 'ops' ? [removing(kind, post)] : []);

export function lookChoices(viewer, look) {
  if (viewer.role !== 'member') return staffChoices(viewer, 'looks', look);
  if (look.author.id === viewer.id) return [deleting('Look', () => feedApi.deleteLook(look.id))];
  return [reporting('Look', UNTIL_HIDDEN, () => feedApi.report(look.id)), blocking(look.author)];
}

export function commentChoices(viewer, comment, look) {
  if (viewer.role !== 'member') return staffChoices(viewer, 'comments', comment);
  const { author } = comment;
  const mayDelete = mayDeleteComment(viewer, { writerId: author.id, lookAuthorId: look.author.id });
  const isByOtherMember = author.id !== viewer.id;
  return [
    mayDelete && deleting('comment', () => feedApi.deleteComment(comment)),
    isByOtherMember &&
      reporting('comment', HIDDEN_FROM_REPORTER, () => feedApi.reportComment(comment)),
    isByOtherMember && blocking(author),
  ].filter(Boolean);
}

export function reviewChoices(viewer, review) {
  if (viewer.role !== 'member') return staffChoices(viewer, 'reviews', review);
  if (review.author.id === viewer.id) return [];
  return [
    reporting('review', HIDDEN_FROM_REPORTER, () => reviewsApi.report(review.id)),
    blocking(review.author),
  ];
}
