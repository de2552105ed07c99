import { notFound } from '@clothing-rental/rules/refusal';
import { checkMaySee, notBlocked } from '../feed/access.js';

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
    const allowed = await db.one(`select true where ${notBlocked('$1', '$2')}`, [
      viewer.id,
      photo.ownerId,
    ]);
    if (!allowed) throw notFound('photo');
  },
};

/** Refuses unless this signed-in viewer may see a member's photo. */
export function checkMayView(context, viewer, photo) {
  return CHECKS[photo.purpose](context, viewer, photo);
}
