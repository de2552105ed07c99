/* What members may see of each other, as SQL expressions. */

/** SQL for all that other members see of the member `m`. */
export const AUTHOR = `json_build_object(
  'id', m.id, 'displayName', m.display_name, 'avatarUrl', m.avatar_url, 'isSample', m.is_sample
)`;

/** SQL that is true unless either of two members has blocked the other. */
export function notBlocked(first, second) {
  return `not exists (select from blocks where blocker_id = ${first} and blocked_id = ${second})
    and not exists (select from blocks where blocker_id = ${second} and blocked_id = ${first})`;
}

/** SQL that is true if the Look `l` may be shown to this viewer. */
export function visibleTo(viewerId) {
  return `l.status = 'visible' and ${notBlocked('l.author_id', viewerId)}`;
}

/** SQL that is true if this member has blocked anyone, or been blocked. */
export function hasBlocks(memberId) {
  return `(exists (select from blocks where blocker_id = ${memberId})
    or exists (select from blocks where blocked_id = ${memberId}))`;
}

/** SQL that is true unless reports, or a block of this member's, keep the comment `c` from her. */
export function commentOpenTo(viewerId) {
  return `c.status = 'visible' and ${notBlocked('c.author_id', viewerId)}
    and not exists (select from comment_reports where comment_id = c.id and member_id = ${viewerId})`;
}

/**
 * SQL that is true if the comment `c` may be shown to a viewer of its Look `l`. The Look's author
 * can't delete what she can't see, so only its writer and ops are shown that.
 */
export function commentShownTo(viewerId) {
  return `${commentOpenTo(viewerId)} and (
    not l.may_hide_comments or (${commentOpenTo('l.author_id')})
    or c.author_id = ${viewerId} or (select role from members where id = ${viewerId}) = 'ops'
  )`;
}

/** SQL that is true if the review `r` may be shown to this viewer. */
export function reviewShownTo(viewerId) {
  return `r.status = 'visible' and ${notBlocked('r.member_id', viewerId)}
    and not exists (select from review_reports where review_id = r.id and member_id = ${viewerId})`;
}
