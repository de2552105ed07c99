import { aboutItem, PAGE, paged, plain } from './common.js';

const FOR_NOTHING = { expectedAmount: 0 };

const planChange = async ({ newOwner }) => ({ by: await newOwner(), body: FOR_NOTHING });

const boxThatIs = (status) => async (scene) => {
  const { owner, shipmentId } = await scene.newBox(status);
  return { by: owner, params: { shipmentId } };
};

const aboutEntries = async ({ newCloset, item }) => ({
  by: await newCloset(),
  body: { itemIds: [item.id] },
});

export const RENTAL_REQUESTS = {
  'GET /plans': () => ({ by: null }),
  'GET /subscription': plain,
  'GET /subscription/quote': () => ({ query: { planId: 'four', when: 'now' } }),

  'POST /subscription': async ({ newOwner }) => ({
    by: await newOwner(null),
    body: { planId: 'four', when: 'now', expectedAmount: 7900 },
  }),

  'PATCH /subscription': async ({ newOwner }) => ({
    by: await newOwner(),
    body: { planId: 'four', when: 'renewal', ...FOR_NOTHING },
  }),

  'DELETE /subscription': planChange,
  'POST /subscription/pause': planChange,
  'POST /subscription/resume': planChange,
  'POST /subscription/pay': planChange,
  'PUT /payment-method': () => ({ body: { testCard: 'approves' } }),
  'GET /charges': paged,

  'GET /closet': plain,
  'PUT /closet/:itemId': (scene) => ({ ...aboutItem(scene), body: { size: 'M', position: 0 } }),
  'DELETE /closet/:itemId': async (scene) => ({ ...aboutItem(scene), by: await scene.newCloset() }),
  'POST /closet/order': aboutEntries,
  'POST /closet/to-favorites': aboutEntries,
  'POST /closet/fill': async ({ newOwner }) => ({
    by: await newOwner(),
    body: { exceptItemIds: [] },
  }),
  'GET /members/me/pieces': ({ her }) => ({ by: her }),

  'POST /shipments': async ({ newCloset, piece }) => ({
    by: await newCloset(),
    body: { items: [piece] },
  }),

  'GET /shipments': () => ({ query: { ...PAGE, current: false } }),
  'GET /shipments/:shipmentId': ({ shipmentId }) => ({ params: { shipmentId } }),
  'POST /shipments/:shipmentId/cancel': boxThatIs('queued'),
  'POST /shipments/:shipmentId/confirm-delivery': boxThatIs('shipped'),

  'POST /shipments/:shipmentId/returns': async (scene) => ({
    ...(await boxThatIs('delivered')(scene)),
    body: { itemIds: [scene.item.id] },
  }),

  async 'DELETE /returns/:returnId'({ newReturn }) {
    const { owner, returnId } = await newReturn();
    return { by: owner, params: { returnId } };
  },

  async 'POST /purchases'({ newBox, item }) {
    const { owner, shipmentId } = await newBox('delivered');
    return { by: owner, body: { shipmentId, itemId: item.id, price: item.purchasePrice } };
  },

  'GET /purchases/:purchaseId': ({ purchaseId }) => ({ params: { purchaseId } }),
};
