import { upload } from '../../testing/photos.js';
import { postLook } from '../support/looks.js';
import { STYLIST } from '../support/stage.js';

async function boxAt(stage, status) {
  const member = await stage.member();
  return { member, box: await stage.box(member, { status }) };
}

async function addCommunity(stage, { member, worn, unmatched, review }) {
  const other = await stage.member({ name: 'Sample Other' });
  const photoUrls = [await upload(member), await upload(member)];
  const look = await postLook(member, { photoUrls, caption: 'Hers', taggedItemIds: [worn.id] });
  const otherLook = await postLook(other, { caption: 'Too long?', askFeedback: true });
  const { comment } = await other.post(`/looks/${look.id}/comments`, { text: 'Lovely' });
  await member.post(`/looks/${otherLook.id}/comments`, {
    text: 'Size down',
    quickAnswer: 'size_down',
  });

  const blocked = await stage.member({ name: 'Sample Blocked' });
  const reported = await postLook(blocked, {
    photoUrls: await Promise.all([1, 2, 3, 4].map(() => upload(blocked))),
    caption: 'In dispute',
  });
  for (const reporter of [member, other, await stage.member()]) {
    await reporter.post(`/looks/${reported.id}/reports`);
  }
  await blocked.post(`/looks/${look.id}/comments/${comment.id}/reports`);
  await blocked.post(`/reviews/${review.id}/reports`);
  await member.put(`/blocks/${blocked.id}`);

  const stylist = await stage.anotherDevice(STYLIST);
  const chat = `/chat/${member.id}/messages`;
  await member.post(chat, { text: 'What do I wear?' });
  await stylist.post(chat, { text: 'Try this.', suggestedItemIds: [unmatched.id] });
  await stylist.put(`/stylist/members/${member.id}/picks/${worn.id}`);
  return { look, otherLook };
}

/** A service in use, with something to show on every screen. */
export async function setScene(stage) {
  const { member, box } = await boxAt(stage, 'delivered');
  const [worn, atHome] = box.items.map((piece) => piece.item);
  const photoUrls = [await upload(stage.ops), await upload(stage.ops)];
  await stage.ops.patch(`/staff/items/${worn.id}`, { photoUrls });
  const { purchase } = await member.post('/purchases', { shipmentId: box.id, itemId: worn.id });
  const { review } = await member.post(`/items/${worn.id}/reviews`, {
    fit: 'small',
    sizeWorn: 'M',
    text: 'Snug.',
    stars: 4,
    photoUrls: await Promise.all([1, 2, 3, 4].map(() => upload(member))),
  });

  const soldOut = await stage.item({ name: 'Sold-out Dress' });
  const unmatched = await stage.item({
    name: 'Small Dress',
    sizes: [
      { size: 'XS', stock: 1 },
      { size: 'S', stock: 1 },
    ],
  });
  await stage.fillCloset(member, [soldOut, await stage.item()]);
  await stage.ops.put(`/staff/items/${soldOut.id}/stock`, { size: 'M', stock: 0 });
  await member.put(`/favorites/${worn.id}`);
  const [rated] = await stage.items(3, { status: 'incoming' });
  await member.put(`/preview-ratings/${rated.id}`, { stars: 4, wouldRent: true });

  const returning = await boxAt(stage, 'delivered');
  await returning.member.post(`/shipments/${returning.box.id}/returns`);
  const ready = await stage.member({ address: null });
  await stage.fillCloset(ready, await stage.items(4));

  return {
    ...(await addCommunity(stage, { member, worn, unmatched, review })),
    member,
    box,
    worn,
    atHome,
    unmatched,
    purchase,
    ready,
    returning,
    colleague: await stage.staff('stylist'),
    queued: await boxAt(stage, 'queued'),
    shipped: await boxAt(stage, 'shipped'),
  };
}
