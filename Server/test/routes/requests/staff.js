import { randomUUID } from 'node:crypto';
import { hideLook } from '../../community/support.js';
import { aboutItem, FIRST_PAGE, PAGE, plain } from './common.js';

const itemFields = async ({ ops, newPhoto }) => ({
  brand: 'Sample House',
  name: `Sample Piece ${randomUUID()}`,
  category: 'top',
  colors: ['navy'],
  occasions: ['work'],
  styleTags: ['classic'],
  retailPrice: 40000,
  purchasePrice: 19900,
  status: 'live',
  photoUrls: [await newPhoto(ops)],
  sizes: [{ size: 'M', stock: 5 }],
});

const aboutNewItem = async ({ world }) => aboutItem({ item: await world.item() });

const aboutHer = ({ her }) => ({ params: { memberId: her.id } });

async function aboutNewMember({ newOwner }) {
  const owner = await newOwner();
  return { owner, params: { memberId: owner.id } };
}

const aboutNewColleague = async ({ world }) => ({
  params: { staffId: (await world.staff('ops')).id },
});

async function newReportedLook({ world, her, newLook }) {
  const look = await newLook(her);
  await hideLook(world, look);
  return look;
}

const REQUESTS = {
  'GET /staff/counts': plain,
  'GET /staff/shipments': () => ({ query: { ...PAGE, queue: 'all', q: 'sample' } }),

  async 'PATCH /staff/shipments/:shipmentId'({ newBox }) {
    const { owner, shipmentId } = await newBox('packing');
    return { owner, params: { shipmentId }, body: { status: 'shipped', trackingCode: 'TRACK' } };
  },

  async 'PATCH /staff/shipments/:shipmentId/items/:itemId'({ newReturn, item }) {
    const { owner, shipmentId } = await newReturn('missing');
    return { owner, params: { shipmentId, itemId: item.id }, body: { state: 'written_off' } };
  },

  'GET /staff/shipments/:shipmentId/packing-slip': ({ shipmentId }) => ({ params: { shipmentId } }),

  async 'POST /staff/returns/:returnId/receive'({ newReturn, world }) {
    // An item of its own, since `retireStyle` can retire it.
    const item = await world.item();
    const { owner, returnId } = await newReturn(null, item);
    const piece = { itemId: item.id, condition: 'good', retire: false, retireStyle: false };
    return { owner, params: { returnId }, body: { items: [piece] } };
  },

  async 'POST /staff/returns/:returnId/clean'({ newReturn }) {
    const { owner, returnId } = await newReturn('good');
    return { owner, params: { returnId } };
  },

  'GET /staff/items': () => ({ query: { ...PAGE, q: 'sample', status: 'live' } }),
  'POST /staff/items': async (scene) => ({ body: await itemFields(scene) }),
  'GET /staff/items/:itemId': aboutItem,

  'PATCH /staff/items/:itemId': async (scene) => ({
    ...(await aboutNewItem(scene)),
    body: await itemFields(scene),
  }),

  'PUT /staff/items/:itemId/stock': async (scene) => ({
    ...(await aboutNewItem(scene)),
    body: { size: 'M', stock: 7, expectedStock: 5 },
  }),

  'GET /staff/items/:itemId/ledger': (scene) => ({ ...aboutItem(scene), query: PAGE }),

  async 'GET /staff/items/:itemId/damage'(scene) {
    await scene.newReturn('minor_damage');
    return { ...aboutItem(scene), query: PAGE };
  },

  'GET /staff/members': () => ({ query: { ...PAGE, q: 'sample', overdue: false } }),
  'GET /staff/members/:memberId': aboutHer,
  'GET /staff/members/:memberId/charges': (scene) => ({ ...aboutHer(scene), query: PAGE }),

  'PUT /staff/members/:memberId/email': async (scene) => ({
    ...(await aboutNewMember(scene)),
    body: { email: scene.newEmail() },
  }),

  'POST /staff/members/:memberId/reset-code': aboutNewMember,
  'DELETE /staff/members/:memberId/subscription': aboutNewMember,

  async 'POST /staff/members/:memberId/subscription/resume'(scene) {
    const request = await aboutNewMember(scene);
    await request.owner.delete('/subscription');
    return request;
  },

  async 'GET /staff/members/:memberId/events'(scene) {
    await scene.ops.post(`/staff/members/${scene.her.id}/reset-code`);
    return { ...aboutHer(scene), query: PAGE };
  },

  'GET /staff/team': plain,
  'POST /staff/team/:staffId/password': aboutNewColleague,

  'PATCH /staff/team/:staffId': async (scene) => ({
    ...(await aboutNewColleague(scene)),
    body: { active: false, manager: false },
  }),

  'POST /staff/announcements': () => ({
    body: { kind: 'promo', title: 'New this week', body: 'Have a look.' },
  }),

  async 'GET /staff/looks'(scene) {
    await newReportedLook(scene);
    return { query: FIRST_PAGE };
  },

  'PATCH /staff/looks/:lookId': async (scene) => ({
    params: { lookId: (await newReportedLook(scene)).id },
    body: { status: 'removed' },
  }),
};

const byOps = (arrange) => async (scene) => ({ by: scene.ops, ...(await arrange(scene)) });

export const STAFF_REQUESTS = Object.fromEntries(
  Object.entries(REQUESTS).map(([name, arrange]) => [name, byOps(arrange)]),
);
