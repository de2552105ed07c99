import { notFound } from '@clothing-rental/rules/refusal';
import { reviewShownTo } from '../visibility.js';
import { checkMaySee } from './access.js';

const CHECKS = {
  upload(_context, viewer, photo) {
    if (photo.ownerId !== viewer.id) throw notFound('photo');
  },
  avatar() {},
  async look(context, viewer, photo) {
    // Ops judges the Looks that reports have hidden.
    if (viewer.role !== 'ops') await checkMaySee(context, viewer, photo.lookId);
  },
  async review({ db }, viewer, photo) {
    // Its writer can still edit a hidden review.
    if (viewer.role === 'ops' || viewer.id === photo.ownerId) return;
    const allowed = await db.one(
      `select r.id from media join reviews r on r.id = media.review_id
       where media.id = $1 and ${reviewShownTo('$2')}`,
      [photo.id, viewer.id],
    );
    if (!allowed) throw notFound('photo');
  },
};

/** Refuses unless this signed-in viewer may see a member's photo. */
export function checkMayView(context, viewer, photo) {
  return CHECKS[photo.purpose](context, viewer, photo);
}
