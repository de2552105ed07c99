import { ACCOUNT_ACTIONS } from '@clothing-rental/rules/account';
import { TEST_CARDS } from '@clothing-rental/rules/billing/status';
import { CATEGORIES, ITEM_STATUSES, OCCASIONS, STYLE_TAGS } from '@clothing-rental/rules/catalog';
import { QUICK_ANSWERS } from '@clothing-rental/rules/feed';
import { DEFAULT_NOTIF_PREFS, TOGGLE_OF_KIND } from '@clothing-rental/rules/notifications';
import { FITS } from '@clothing-rental/rules/reviews';
import { FIT_PREFS } from '@clothing-rental/rules/schemas/account';
import { planChoiceSchema } from '@clothing-rental/rules/schemas/billing';
import { CONDITIONS, SHIPMENT_STATUSES } from '@clothing-rental/rules/shipmentSteps';
import { SIZES } from '@clothing-rental/rules/sizes';
import { z } from 'zod';

/* The records in replies, as far as clients may rely on them. A test holds real replies to these. */

const named = (name, shape) => z.object(shape).meta({ id: name });

export const id = z.guid();
export const text = z.string();
export const count = z.int();
export const flag = z.boolean();
export const time = z.iso.datetime();
export const size = z.enum(SIZES).meta({ id: 'Size' });
export const serial = z.string().regex(/^\d+$/);

const cents = z.int().describe('In US cents');
const planId = planChoiceSchema.shape.planId.out;
const cadence = z.enum(['monthly', 'swap_anytime']);
const paymentStatus = z.enum(['pending', 'paid', 'failed']);
const lines = z.array(named('Line', { label: text, amount: cents }));
const styleTags = z.array(z.enum(STYLE_TAGS));

/** The reply that lists records under this name. */
export const pageOf = (name, record) => ({ [name]: z.array(record), nextCursor: text.nullable() });

export const plus = (record, fields) => record.and(z.object(fields));

export const testCard = z.enum(TEST_CARDS);
const subscriptionStatus = z.enum(['trialing', 'active', 'past_due', 'paused', 'canceled']);

export const error = named('Error', {
  code: text,
  message: text.describe('Fit to show'),
  fields: z.record(text, text).describe('With a 422, a message for each wrong field').optional(),
});

const address = named('Address', {
  name: text,
  line1: text,
  line2: text.nullish(),
  city: text,
  region: text,
  postalCode: text,
  country: text,
});

const publicProfile = { id, displayName: text, avatarUrl: text.nullable() };

export const person = named('Person', publicProfile);

const fitProfile = {
  ...publicProfile,
  heightCm: z.number().nullable(),
  bustCm: z.number().nullable(),
  waistCm: z.number().nullable(),
  hipCm: z.number().nullable(),
  units: z.enum(['cm', 'in']),
  sizes: z.object({ top: size, bottom: size, dress: size }).partial().nullable(),
  fitPref: z.enum(FIT_PREFS).nullable(),
  styleTags,
  neverSend: z.array(text),
};

export const client = named('FitProfile', fitProfile);

export const member = named('Member', {
  ...fitProfile,
  authId: id,
  email: text,
  emailConfirmed: flag,
  pendingEmail: text.nullable().describe('Replaces `email` once it is confirmed'),
  role: z.enum(['member', 'stylist', 'ops']),
  shippingAddress: address.nullable(),
  notifPrefs: z.record(z.enum(Object.keys(DEFAULT_NOTIF_PREFS)), flag),
  pushToken: text.nullable(),
  testCard: testCard.nullable().describe('Null where payments are real'),
  createdAt: time,
});

/** A member as ops sees her. */
export const memberSummary = z.object({
  id,
  displayName: text,
  email: text,
  emailConfirmed: flag,
  status: subscriptionStatus.nullable(),
  planName: text.nullable(),
  itemsOut: count,
  piecesNotSentBack: count,
  overdueReasons: z.array(
    z.enum(['at_home', 'missing', 'return_late', 'returning', 'undelivered']),
  ),
});

export const staffMember = named('StaffMember', {
  id,
  displayName: text,
  email: text,
  role: z.enum(['stylist', 'ops']),
  manager: flag,
  active: flag,
});

export const accountEvent = named('AccountEvent', {
  id: serial,
  action: z.enum(Object.keys(ACCOUNT_ACTIONS)),
  detail: text.nullable(),
  actorName: text.nullable().describe('Null for the staff command'),
  createdAt: time,
});

export const notification = named('Notification', {
  id: serial,
  kind: z.enum(Object.keys(TOGGLE_OF_KIND)),
  title: text,
  body: text,
  data: z.object({}).describe('The ids of its subject'),
  readAt: time.nullable(),
  createdAt: time,
});

export const plan = named('Plan', {
  id: planId,
  name: text,
  price: cents,
  slots: count,
  cadence,
  activeRentalsMax: count,
});

export const subscription = named('Subscription', {
  memberId: id,
  externalId: text,
  planId,
  planName: text,
  price: cents,
  slots: count,
  cadence,
  status: subscriptionStatus,
  currentPeriodStart: time,
  currentPeriodEnd: time,
  swapsUsedThisPeriod: count,
  extraShipments: count,
  boxesOwed: count.describe('Unused boxes that we lost or canceled. They outlast the period'),
  isSwapOwed: flag.describe('Whether one was ordered on Unlimited, whose next box makes it good'),
  pendingPlanId: planId.nullable(),
  pendingStatus: z.enum(['paused', 'canceled']).nullable(),
  nextRetryAt: time.nullable(),
  itemsOut: count,
});

export const quote = named('Quote', {
  planId,
  kind: z.enum(['subscribe', 'switch', 'upgrade', 'at_renewal', 'keep']),
  amount: cents,
  lines,
  effectiveAt: time,
  renewalAmount: cents,
  renewsAt: time.nullable(),
  boxThisPeriod: flag,
  nextShipAt: time.nullable(),
  returnFirst: count.describe('How many pieces must come back before her next box'),
});

export const charge = named('Charge', {
  id,
  kind: z.enum(['subscription', 'proration', 'renewal', 'purchase']),
  amount: cents,
  lines,
  status: paymentStatus,
  createdAt: time,
});

export const item = named('Item', {
  id,
  brand: text,
  name: text,
  category: z.enum(CATEGORIES),
  colors: z.array(text),
  occasions: z.array(z.enum(OCCASIONS)),
  styleTags,
  retailPrice: cents,
  purchasePrice: cents,
  photoUrls: z.array(text),
  status: z.enum(ITEM_STATUSES),
  avgRating: z.number(),
  ratingCount: count,
  isSample: flag,
  sizes: z.array(z.object({ size, stock: count })),
});

export const ITEMS = pageOf('items', item);

export const rating = named('PreviewRating', {
  memberId: id,
  itemId: id,
  stars: count,
  wouldRent: flag,
});

export const entry = named('ClosetEntry', {
  memberId: id,
  itemId: id,
  size,
  position: count,
  addedAt: time,
  available: flag,
  item,
});

export const condition = z.enum(CONDITIONS);

export const sentBack = named('Return', {
  id,
  shipmentId: id,
  status: z.enum(['started', 'received', 'cleaned']),
  itemIds: z.array(id),
  items: z.array(z.object({ itemId: id, condition: condition.nullable(), retired: flag })),
  createdAt: time,
});

const piece = z.object({
  itemId: id,
  size,
  state: z.enum(['out', 'kept', 'returned', 'purchased', 'canceled', 'written_off']),
  purchaseId: id.nullable(),
  item,
});

export const heldPiece = z.object({ itemId: id, size, state: text, shipmentId: id });

export const shipment = named('Shipment', {
  id,
  seq: serial.describe('Its number'),
  memberId: id,
  status: z.enum(SHIPMENT_STATUSES),
  isCurrent: flag,
  wasOwed: flag.describe('Whether it took the place of a box that we lost or canceled'),
  address: address.nullable(),
  trackingCode: text.nullable(),
  items: z.array(piece),
  returns: z.array(sentBack),
  events: z.array(z.object({ step: text, itemId: id.nullable(), createdAt: time })),
  createdAt: time,
  shippedAt: time.nullable(),
  deliveredAt: time.nullable(),
});

export const SHIPMENTS = pageOf('shipments', shipment);

export const purchase = named('Purchase', {
  id,
  memberId: id,
  shipmentId: id,
  itemId: id,
  item,
  price: cents,
  lines,
  status: paymentStatus,
  externalRef: text,
  createdAt: time,
});

export const look = named('Look', {
  id,
  authorId: id,
  author: person,
  photoUrls: z.array(text),
  caption: text,
  taggedItemIds: z.array(id),
  taggedItems: z.array(item),
  askFeedback: flag,
  feedbackSize: size.nullable(),
  likeCount: count,
  commentCount: count,
  status: z.enum(['visible', 'reported', 'removed']),
  createdAt: time,
});

const postStatus = z.enum(['visible', 'reported']);

export const comment = named('Comment', {
  id: serial,
  lookId: id,
  authorId: id,
  author: person,
  text,
  quickAnswer: z.enum(Object.keys(QUICK_ANSWERS)).nullable(),
  createdAt: time,
});

export const reportedComment = plus(comment, {
  status: postStatus,
  reportCount: count,
  look: z.object({ id, author: person, photoUrls: z.array(text), caption: text, status: text }),
});

export const fit = z.enum(Object.keys(FITS));

export const review = named('Review', {
  id,
  memberId: id,
  author: person,
  itemId: id,
  fit,
  sizeWorn: size,
  text,
  stars: count.nullable(),
  photoUrls: z.array(text),
  status: postStatus,
  createdAt: time,
});

export const message = named('ChatMessage', {
  id: serial,
  threadId: id,
  senderId: id,
  sender: person,
  text,
  suggestedItemIds: z.array(id),
  suggestedItems: z.array(item),
  createdAt: time,
});
