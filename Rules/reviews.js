export const REVIEW_LIMIT = 2000;
export const REVIEW_PHOTO_LIMIT = 5;

export const FITS = { small: 'Runs small', true: 'True to size', large: 'Runs large' };

export const REVIEWABLE_STATES = ['returned', 'purchased'];

/** The commonest answer, as "Runs small: 7 of 9". A tie names each of its answers. */
export function fitSummary(counts) {
  const fits = Object.keys(FITS);
  const total = fits.reduce((sum, fit) => sum + counts[fit], 0);
  if (total === 0) return null;
  const most = Math.max(...fits.map((fit) => counts[fit]));
  return fits
    .filter((fit) => counts[fit] === most)
    .map((fit) => `${FITS[fit]}: ${most} of ${total}`)
    .join(' · ');
}
