export const LOOK_PHOTO_LIMIT = 5;
export const LOOK_TAG_LIMIT = 10;
export const CAPTION_LIMIT = 500;
export const COMMENT_LIMIT = 300;

export const QUICK_ANSWERS = {
  looks_great: 'Looks great',
  size_up: 'Size up',
  size_down: 'Size down',
};

export const STATUSES_THAT_MAY_POST = ['trialing', 'active', 'past_due', 'paused'];

export function mayReadFeed(member, subscription) {
  return member.role !== 'member' || Boolean(subscription);
}

export function mayPostToFeed(subscription) {
  return STATUSES_THAT_MAY_POST.includes(subscription?.status);
}

export function mayDeleteComment(member, { writerId, lookAuthorId }) {
  return member.role === 'ops' || member.id === writerId || member.id === lookAuthorId;
}

export const REPORTS_TO_HIDE = 3;
export const TRENDING_DAYS = 7;
