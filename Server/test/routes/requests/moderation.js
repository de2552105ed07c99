import { FIRST_PAGE } from './common.js';

async function newComment({ newOwner, newLook }) {
  const writer = await newOwner();
  const look = await newLook(writer);
  const { comment } = await writer.post(`/looks/${look.id}/comments`, { text: 'Buy my things' });
  return { lookId: look.id, commentId: comment.id };
}

async function newReview({ item, newReturn }) {
  const { owner } = await newReturn('good');
  const written = { fit: 'true', sizeWorn: 'M', text: 'Buy my things' };
  const { review } = await owner.post(`/items/${item.id}/reviews`, written);
  return { reviewId: review.id };
}

const removing = (by, params) => ({ by, params, body: { status: 'removed' } });

export const MODERATION_REQUESTS = {
  'POST /looks/:lookId/comments/:commentId/reports': async (scene) => ({
    params: await newComment(scene),
  }),

  'POST /reviews/:reviewId/reports': async (scene) => ({ params: await newReview(scene) }),

  async 'GET /staff/comments'(scene) {
    const { lookId, commentId } = await newComment(scene);
    await scene.her.post(`/looks/${lookId}/comments/${commentId}/reports`);
    return { by: scene.ops, query: FIRST_PAGE };
  },

  async 'PATCH /staff/comments/:commentId'(scene) {
    const { commentId } = await newComment(scene);
    return removing(scene.ops, { commentId });
  },

  async 'GET /staff/reviews'(scene) {
    const { reviewId } = await newReview(scene);
    await scene.her.post(`/reviews/${reviewId}/reports`);
    return { by: scene.ops, query: FIRST_PAGE };
  },

  'PATCH /staff/reviews/:reviewId': async (scene) => removing(scene.ops, await newReview(scene)),
};
