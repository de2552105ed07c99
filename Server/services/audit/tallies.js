const ratingsAddUp = `
  select format('Item %s is stored with %s stars from %s ratings, but has %s from %s.',
    id, rating_sum, rating_count, coalesce(stars, 0), coalesce(ratings, 0)) as problem
  from items left join (
    select item_id, sum(stars) as stars, count(stars) as ratings from (
      select item_id, stars from preview_ratings
      union all select item_id, stars from reviews where status = 'visible'
    ) given group by item_id
  ) counted on counted.item_id = items.id
  where (rating_sum, rating_count) <> (coalesce(stars, 0), coalesce(ratings, 0))`;

/** Checks that a Look's `column` counts its `rows`, which have a `look_id`. */
const lookCounts = (column, rows) => `
  select format('Look %s has a ${column} of %s, but it should be %s.',
    id, ${column}, coalesce(total, 0)) as problem
  from looks left join (
    select look_id, count(*) as total from ${rows} given group by look_id
  ) counted on counted.look_id = looks.id
  where ${column} <> coalesce(total, 0)`;

const RECENT_REACTIONS = `(
  select look_id from look_likes where is_recent
  union all select look_id from comments where is_recent and status = 'visible'
)`;

export const TALLY_CHECKS = [
  ratingsAddUp,
  lookCounts('like_count', 'look_likes'),
  lookCounts('comment_count', `(select look_id from comments where status = 'visible')`),
  lookCounts('recent_activity', RECENT_REACTIONS),
];
