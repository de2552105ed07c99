import { aboutItem, FIRST_PAGE, PAGE, paged, plain } from './common.js';

const REVIEW = { fit: 'true', sizeWorn: 'M', text: 'Fits well', stars: 5 };

const aboutLook = ({ look }) => ({ params: { lookId: look.id } });

const aboutPick = ({ stylist, her, item }) => ({
  by: stylist,
  params: { memberId: her.id, itemId: item.id },
});

export const COMMUNITY_REQUESTS = {
  'GET /looks': ({ her, item }) => ({
    query: { ...PAGE, sort: 'trending', mySize: false, itemId: item.id, authorId: her.id },
  }),

  'GET /looks/:lookId': aboutLook,

  'POST /looks': async ({ her, item, newPhoto }) => ({
    body: {
      photoUrls: [await newPhoto(her)],
      caption: 'For work',
      taggedItemIds: [item.id],
      askFeedback: false,
    },
  }),

  'DELETE /looks/:lookId': async ({ her, newLook }) => aboutLook({ look: await newLook(her) }),
  'GET /members/me/rented-items': paged,
  'PUT /looks/:lookId/like': aboutLook,

  async 'DELETE /looks/:lookId/like'(scene) {
    await scene.her.put(`/looks/${scene.look.id}/like`);
    return aboutLook(scene);
  },

  async 'POST /looks/:lookId/reports'({ newOwner, newLook }) {
    return aboutLook({ look: await newLook(await newOwner()) });
  },

  'GET /looks/:lookId/comments': (scene) => ({ ...aboutLook(scene), query: FIRST_PAGE }),

  'POST /looks/:lookId/comments': (scene) => ({
    ...aboutLook(scene),
    body: { text: 'Lovely', quickAnswer: 'looks_great' },
  }),

  async 'DELETE /looks/:lookId/comments/:commentId'({ her, look }) {
    const { comment } = await her.post(`/looks/${look.id}/comments`, { text: 'Lovely' });
    return { params: { lookId: look.id, commentId: comment.id } };
  },

  'GET /blocks': paged,
  'PUT /blocks/:memberId': ({ neighbor }) => ({ params: { memberId: neighbor.id } }),

  async 'DELETE /blocks/:memberId'({ her, neighbor }) {
    await her.put(`/blocks/${neighbor.id}`);
    return { params: { memberId: neighbor.id } };
  },

  'GET /items/:itemId/reviews': (scene) => ({ ...aboutItem(scene), query: PAGE }),

  'POST /items/:itemId/reviews': async (scene) => ({
    ...aboutItem(scene),
    body: { ...REVIEW, photoUrls: [await scene.newPhoto(scene.her)] },
  }),

  'GET /items/:itemId/reviews/mine': aboutItem,

  async 'DELETE /items/:itemId/reviews/mine'(scene) {
    await scene.her.post(`/items/${scene.item.id}/reviews`, REVIEW);
    return aboutItem(scene);
  },

  async 'GET /members/me/unreviewed-items'({ newReturn }) {
    const { owner } = await newReturn('good');
    return { by: owner, query: PAGE };
  },

  'GET /chat/:threadId/messages': ({ her }) => ({ params: { threadId: her.id }, query: PAGE }),

  async 'POST /chat/:threadId/messages'({ newOwner }) {
    const by = await newOwner(null);
    return { by, params: { threadId: by.id }, body: { text: 'Hello', suggestedItemIds: [] } };
  },

  'GET /picks': plain,
  'GET /stylist/chats': ({ stylist }) => ({
    by: stylist,
    query: { limit: 24, cursor: '999999999999999' },
  }),
  'GET /stylist/members/:memberId': ({ stylist, her }) => ({
    by: stylist,
    params: { memberId: her.id },
  }),
  'PUT /stylist/members/:memberId/picks/:itemId': aboutPick,

  async 'DELETE /stylist/members/:memberId/picks/:itemId'(scene) {
    await scene.stylist.put(`/stylist/members/${scene.her.id}/picks/${scene.item.id}`);
    return aboutPick(scene);
  },
};
