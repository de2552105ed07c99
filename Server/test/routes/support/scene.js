import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { openMailbox } from '../../../../testing/mailbox.js';
import { samplePhoto, upload } from '../../../../testing/photos.js';
import { ADDRESS, FIT_PROFILE } from '../../../../testing/world.js';
import { startQuietWorld } from '../../community/support.js';

/** What she keeps to herself. No other record holds these words, so a leak can be searched for. */
export const SECRETS = {
  street: '9 Secret Street',
  trackingCode: 'SECRET-TRACKING',
  neverSend: 'secret dislike',
  search: 'secret search',
  pushToken: 'secret-device',
  chat: 'A secret for my stylist',
  advice: 'A secret from my stylist',
};

const PLENTY = [{ size: 'M', stock: 5000 }];

/** Steps that make new records, for the requests that use theirs up. */
function arrangements(world, usualItem, photo) {
  const privateIds = new Set();
  const privateEmails = new Set();
  const keptPrivate = (record) => {
    privateIds.add(record.id);
    return record;
  };
  const pieceOf = (item) => ({ itemId: item.id, size: 'M' });

  async function newOwner(plan = 'unlimited') {
    const profile = { ...FIT_PROFILE, neverSend: [SECRETS.neverSend] };
    const address = { ...ADDRESS, line1: SECRETS.street };
    const owner = keptPrivate(await world.member({ plan, profile, address }));
    privateEmails.add(owner.email);
    return owner;
  }

  async function newCloset(item = usualItem) {
    const owner = await newOwner();
    await world.fillCloset(owner, [item]);
    return owner;
  }

  async function newBox(status, item = usualItem) {
    const owner = await newCloset(item);
    const { shipment } = await owner.post('/shipments', { items: [pieceOf(item)] });
    await world.advance(keptPrivate(shipment), status);
    return { owner, shipmentId: shipment.id };
  }

  /** @param condition if given, ops has checked the piece in */
  async function newReturn(condition, item = usualItem) {
    const box = await newBox('delivered', item);
    const started = await box.owner.post(`/shipments/${box.shipmentId}/returns`);
    const returnId = keptPrivate(started.return).id;
    const items = [{ itemId: item.id, condition }];
    if (condition) await world.ops.post(`/staff/returns/${returnId}/receive`, { items });
    return { ...box, returnId };
  }

  const newPhoto = (owner) => upload(owner, photo);

  async function newLook(owner, fields) {
    const photoUrls = [await newPhoto(owner)];
    const { look } = await owner.post('/looks', { photoUrls, ...fields });
    return look;
  }

  return {
    privateIds,
    privateEmails,
    piece: pieceOf(usualItem),
    newOwner,
    newCloset,
    newBox,
    newReturn,
    newPhoto,
    newLook,
  };
}

/** A member with a record of every kind. */
async function memberWithHistory(scene) {
  const { world, item, preview, stylist, neighbor } = scene;
  const { owner: her, shipmentId } = await scene.newBox('delivered');
  const itemId = item.id;
  await world.ops.patch(`/staff/shipments/${shipmentId}`, { trackingCode: SECRETS.trackingCode });
  const { purchase } = await her.post('/purchases', { shipmentId, itemId });
  await her.post(`/items/${itemId}/reviews`, { fit: 'true', sizeWorn: 'M', text: 'Fits well' });
  await world.fillCloset(her, [item]);
  await her.put(`/favorites/${itemId}`);
  await her.put(`/preview-ratings/${preview.id}`, { stars: 4 });
  await her.post('/search-history', { query: SECRETS.search });
  await her.put('/members/me/push-token', { pushToken: SECRETS.pushToken });
  await her.put(`/blocks/${neighbor.id}`);
  await her.post(`/chat/${her.id}/messages`, { text: SECRETS.chat });
  await stylist.post(`/chat/${her.id}/messages`, { text: SECRETS.advice });
  await stylist.put(`/stylist/members/${her.id}/picks/${itemId}`);
  const look = await scene.newLook(her, { taggedItemIds: [itemId] });
  await her.post(`/looks/${look.id}/comments`, { text: 'Thank you' });
  const [notification] = (await her.get('/notifications')).notifications;
  return { her, shipmentId, purchaseId: purchase.id, look, notificationId: notification.id };
}

/** The stand-in, with the records that a valid request to any route needs. */
export async function openScene() {
  const mailbox = await openMailbox();
  after(mailbox.close);
  const world = await startQuietWorld({ smtpUrl: mailbox.url });
  const photo = await samplePhoto('navy', { width: 30, height: 40 });
  const item = await world.item({ sizes: PLENTY });
  await world.item({ sizes: PLENTY });
  await world.item({ status: 'incoming' });
  const scene = {
    world,
    photo,
    item,
    preview: await world.item({ status: 'incoming' }),
    ops: world.ops,
    stylist: await world.staff('stylist'),
    neighbor: await world.member(),
    newEmail: () => `member-${randomUUID()}@example.com`,
    mailTo: mailbox.next,
    ...arrangements(world, item, photo),
  };
  return { ...scene, ...(await memberWithHistory(scene)) };
}
