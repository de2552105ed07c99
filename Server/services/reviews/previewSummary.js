/** What members made of a style in preview. `avgStars` is null before the first rating. */
export function previewSummary({ db }, itemId) {
  return db.one(
    `select count(*)::int as rating_count, avg(stars)::float8 as avg_stars,
       count(*) filter (where would_rent)::int as would_rent_count
     from preview_ratings where item_id = $1`,
    [itemId],
  );
}
