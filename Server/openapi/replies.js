import { z } from 'zod';
import * as records from './records.js';

const { count, flag, id, item, serial, size, text, time } = records;

/** A reply that is JSON with exactly these fields. */
const json = (fields = {}) => ({ schema: z.object(fields) });

const page = (name, record, others) =>
  json({ [name]: z.array(record), nextCursor: text.nullable(), ...others });

/** Marks the reply of a route that honors Idempotency-Key. */
const once = (reply) => ({ ...reply, honorsKey: true });

const plus = (record, fields) => record.and(z.object(fields));

const scored = { score: z.number(), reasons: z.array(text) };
const counts = z.record(text, count);
const words = z.array(text);
const seenLook = plus(records.look, { isLiked: flag });

const heldPiece = z.object({ itemId: id, size, state: text, shipmentId: id });

const NOTHING = json();
const SIGNED_IN = json({ token: text, member: records.member });
const SIGNED_OUT = json({ token: z.null(), member: records.member });
const MEMBER = json({ member: records.member });
const UNREAD = json({ unread: count });
const SUBSCRIPTION = json({ subscription: records.subscription });
const CHARGES = page('charges', records.charge);
const ITEMS = page('items', item);
const SHIPMENT = json({ shipment: records.shipment });
const SHIPMENTS = page('shipments', records.shipment);
const RETURN = json({ return: records.sentBack });
const PURCHASE = json({ purchase: records.purchase });

const closet = {
  entries: z.array(records.entry),
  ship: z.object({ enabled: flag, reason: text.nullable(), message: text }),
  standing: z.object({ itemsOut: count, returnPending: flag }),
};

const ACCOUNT = {
  'GET /health': json({ status: z.literal('ready') }),
  'GET /service': json({
    service: z.object({
      name: z.string(),
      supportEmail: z.string().nullable(),
      privacyUrl: z.string().nullable(),
      termsUrl: z.string().nullable(),
      sendsMail: flag,
    }),
  }),
  'POST /auth/signup': SIGNED_IN,
  'POST /auth/login': SIGNED_IN,
  'POST /auth/logout': SIGNED_OUT,
  'POST /auth/reset-code': NOTHING,
  'POST /auth/reset-password': SIGNED_IN,
  'DELETE /account': SIGNED_OUT,
  'GET /members/me': MEMBER,
  'PATCH /members/me': MEMBER,
  'PATCH /members/me/never-send': MEMBER,
  'PUT /members/me/email': MEMBER,
  'DELETE /members/me/pending-email': MEMBER,
  'POST /members/me/email/code': NOTHING,
  'POST /members/me/email/confirm': MEMBER,
  'PUT /members/me/password': NOTHING,
  'PUT /members/me/push-token': NOTHING,
  'GET /notifications': page('notifications', records.notification, { unread: count }),
  'POST /notifications/read': UNREAD,
  'POST /notifications/:notificationId/read': UNREAD,
  'POST /media': json({ url: text.describe('A path from the server’s root') }),
  'GET /media/:mediaId': { type: 'image/*' },
};

const PLANS = {
  'GET /plans': page('plans', records.plan),
  'GET /subscription': json({ subscription: records.subscription.nullable() }),
  'GET /subscription/quote': json({ quote: records.quote }),
  'POST /subscription': once(SUBSCRIPTION),
  'PATCH /subscription': once(SUBSCRIPTION),
  'DELETE /subscription': once(SUBSCRIPTION),
  'POST /subscription/pause': once(SUBSCRIPTION),
  'POST /subscription/resume': once(SUBSCRIPTION),
  'POST /subscription/pay': once(SUBSCRIPTION),
  'PUT /payment-method': json({ paymentMethod: z.object({ testCard: records.testCard }) }),
  'GET /charges': CHARGES,
};

const search = z.object({ id: serial, query: text, filters: z.object({}), createdAt: time });

const CATALOG = {
  'GET /items/for-you': page('items', plus(item, scored)),
  'GET /items': page('items', plus(item, { neverSend: flag }), { total: count }),
  'GET /items/vocabulary': json({
    vocabulary: z.object({
      categories: words,
      brands: words,
      colors: words,
      occasions: words,
      sizes: words,
    }),
  }),
  'GET /items/:itemId': json({
    item: plus(item, { ...scored, terms: z.record(text, z.number()), neverSend: flag }),
  }),
  'GET /items/:itemId/similar': ITEMS,
  'GET /search-history': page('searches', search),
  'POST /search-history': NOTHING,
  'DELETE /search-history': NOTHING,
  'GET /favorites': ITEMS,
  'GET /favorites/ids': json({ itemIds: z.array(id) }),
  'PUT /favorites/:itemId': ITEMS,
  'DELETE /favorites/:itemId': ITEMS,
  'GET /previews': ITEMS,
  'GET /preview-ratings': page('ratings', plus(records.rating, { item })),
  'PUT /preview-ratings/:itemId': json({ rating: records.rating }),
};

const SHIPPING = {
  'GET /closet': json(closet),
  'PUT /closet/:itemId': once(json({ entry: records.entry })),
  'DELETE /closet/:itemId': once(json({ entry: z.null() })),
  'POST /closet/order': once(json(closet)),
  'POST /closet/to-favorites': once(json(closet)),
  'POST /closet/fill': json({ ...closet, addedItemIds: z.array(id) }),
  'POST /shipments': once(SHIPMENT),
  'GET /shipments': SHIPMENTS,
  'GET /shipments/:shipmentId': SHIPMENT,
  'POST /shipments/:shipmentId/cancel': SHIPMENT,
  'POST /shipments/:shipmentId/confirm-delivery': SHIPMENT,
  'POST /shipments/:shipmentId/returns': once(RETURN),
  'DELETE /returns/:returnId': SHIPMENT,
  'POST /purchases': once(PURCHASE),
  'GET /purchases/:purchaseId': PURCHASE,
};

const FEED = {
  'GET /looks': page('looks', seenLook),
  'GET /looks/:lookId': json({ look: seenLook }),
  'POST /looks': once(json({ look: seenLook })),
  'DELETE /looks/:lookId': NOTHING,
  'GET /members/me/rented-items': ITEMS,
  'PUT /looks/:lookId/like': NOTHING,
  'DELETE /looks/:lookId/like': NOTHING,
  'POST /looks/:lookId/reports': NOTHING,
  'GET /looks/:lookId/comments': page('comments', records.comment),
  'POST /looks/:lookId/comments': once(json({ comment: records.comment })),
  'DELETE /looks/:lookId/comments/:commentId': NOTHING,
  'POST /looks/:lookId/comments/:commentId/reports': NOTHING,
  'GET /blocks': page('members', records.person),
  'PUT /blocks/:memberId': NOTHING,
  'DELETE /blocks/:memberId': NOTHING,
};

const REVIEWS = {
  'GET /items/:itemId/reviews': page('reviews', records.review, {
    fitCounts: z.record(records.fit, count),
  }),
  'POST /items/:itemId/reviews': once(json({ review: records.review })),
  'GET /items/:itemId/reviews/mine': json({
    review: records.review.nullable(),
    sizeRented: size.nullable(),
  }),
  'DELETE /items/:itemId/reviews/mine': NOTHING,
  'POST /reviews/:reviewId/reports': NOTHING,
  'GET /members/me/unreviewed-items': ITEMS,
  'GET /members/me/pieces': page('pieces', heldPiece),
};

const chat = z.object({
  id,
  member: records.person,
  lastText: text,
  lastMessageAt: time,
  waitingSince: time.nullable(),
});

const STYLISTS = {
  'GET /chat/:threadId/messages': page('messages', records.message),
  'POST /chat/:threadId/messages': once(json({ message: records.message })),
  'GET /picks': ITEMS,
  'GET /stylist/chats': page('chats', chat, { unanswered: count }),
  'GET /stylist/members/:memberId': json({
    pieces: z.array(heldPiece.extend({ item })),
    member: records.client,
    entries: closet.entries,
    picks: z.array(item),
  }),
  'PUT /stylist/members/:memberId/picks/:itemId': NOTHING,
  'DELETE /stylist/members/:memberId/picks/:itemId': NOTHING,
};

const away = z.object({
  size,
  out: count,
  cleaning: count,
  sold: count,
  retired: count,
  writtenOff: count,
});
const previews = z.object({
  ratingCount: count,
  avgStars: z.number().nullable(),
  wouldRentCount: count,
});
const STAFF_ITEM = json({ item: plus(item, { away: z.array(away), previews }) });

const stockChange = z.object({
  id: serial,
  size,
  change: count,
  stockAfter: count,
  reason: text,
  shipmentId: id.nullable(),
  actorName: text.nullable(),
  createdAt: time,
});

const damage = z.object({
  shipmentId: id,
  size,
  condition: records.condition,
  retired: flag,
  receivedAt: time,
});

const account = z.object({
  id,
  displayName: text,
  email: text,
  emailConfirmed: flag,
  status: records.subscriptionStatus.nullable(),
  planName: text.nullable(),
  itemsOut: count,
  piecesNotSentBack: count,
  overdueReasons: z.array(
    z.enum(['at_home', 'missing', 'return_late', 'returning', 'undelivered']),
  ),
});

const OPS = {
  'GET /staff/counts': json({ counts }),
  'GET /staff/shipments': SHIPMENTS,
  'PATCH /staff/shipments/:shipmentId': SHIPMENT,
  'PATCH /staff/shipments/:shipmentId/items/:itemId': SHIPMENT,
  'GET /staff/shipments/:shipmentId/packing-slip': { type: 'application/pdf' },
  'POST /staff/returns/:returnId/receive': RETURN,
  'POST /staff/returns/:returnId/clean': RETURN,
  'GET /staff/items': page('items', item, { counts }),
  'POST /staff/items': once(STAFF_ITEM),
  'GET /staff/items/:itemId': STAFF_ITEM,
  'PATCH /staff/items/:itemId': STAFF_ITEM,
  'PUT /staff/items/:itemId/stock': STAFF_ITEM,
  'GET /staff/items/:itemId/ledger': page('entries', stockChange),
  'GET /staff/items/:itemId/damage': page('flags', damage),
  'GET /staff/members': page('members', account),
  'GET /staff/members/:memberId': json({
    member: account,
    subscription: records.subscription.nullable(),
  }),
  'GET /staff/members/:memberId/charges': CHARGES,
  'PUT /staff/members/:memberId/email': json({ member: account }),
  'POST /staff/members/:memberId/reset-code': json({
    resetCode: z.object({ email: text, code: text, expiresAt: time }),
  }),
  'DELETE /staff/members/:memberId/subscription': SUBSCRIPTION,
  'POST /staff/members/:memberId/subscription/resume': SUBSCRIPTION,
  'GET /staff/members/:memberId/events': page('events', records.accountEvent),
  'GET /staff/team': page('staff', records.staffMember),
  'PATCH /staff/team/:staffId': json({ staffMember: records.staffMember }),
  'POST /staff/team/:staffId/password': json({ staffMember: records.staffMember, password: text }),
  'POST /staff/announcements': once(
    json({ announcement: z.object({ kind: text, title: text, body: text }) }),
  ),
  'GET /staff/looks': page('looks', plus(records.look, { reportCount: count }), { total: count }),
  'PATCH /staff/looks/:lookId': NOTHING,
  'GET /staff/comments': page('comments', records.reportedComment, { total: count }),
  'PATCH /staff/comments/:commentId': NOTHING,
  'GET /staff/reviews': page('reviews', plus(records.review, { item, reportCount: count }), {
    total: count,
  }),
  'PATCH /staff/reviews/:reviewId': NOTHING,
};

const SUBJECTS = {
  Account: ACCOUNT,
  Plans: PLANS,
  Catalog: CATALOG,
  'Closet and shipping': SHIPPING,
  Feed: FEED,
  Reviews: REVIEWS,
  Stylists: STYLISTS,
  Ops: OPS,
};

export const TAGS = Object.keys(SUBJECTS);

/** A route's `tag`, and its reply's `schema` or, if it is not JSON, its media `type`. */
export function replyOf({ name }) {
  const tag = TAGS.find((candidate) => name in SUBJECTS[candidate]);
  if (!tag) throw new Error(`Declare the reply of ${name} in Server/openapi/replies.js.`);
  return { tag, ...SUBJECTS[tag][name] };
}
