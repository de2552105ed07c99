/*
 * What happens when someone else sends the valid request of requests/. This is written from the
 * product's rules, and imports nothing from the server, so that it can disagree with it.
 */

/** Succeeds, and may show or change the record that it names. */
export const ALLOWED = 'allowed';
/** Succeeds on the caller's own records, and neither shows nor changes anything of hers. */
export const THEIR_OWN = 'their own';

const SIGNED_OUT = '401 signed_out';
export const WRONG_ROLE = '403 wrong_role';
const MISSING = '404 not_found';
const NO_PLAN = '409 no_plan';
const CONFIRMED = '409 already_confirmed';
const NOT_THEIR_PHOTO = '422 unknown_photo';

const when = (member, stylist, ops) => ({ signedOut: SIGNED_OUT, member, stylist, ops });
const everyone = (outcome) => when(outcome, outcome, outcome);
const membersOnly = (outcome) => when(outcome, WRONG_ROLE, WRONG_ROLE);

const PUBLIC = { ...everyone(THEIR_OWN), signedOut: THEIR_OWN };
const PERSONAL = everyone(THEIR_OWN);
const HERS_ALONE = everyone(MISSING);
const HERS_AND_OPS = when(MISSING, MISSING, ALLOWED);
const HERS_AND_STYLISTS = when(MISSING, ALLOWED, WRONG_ROLE);
const MEMBERS = membersOnly(THEIR_OWN);
const NEEDS_A_PLAN = when(THEIR_OWN, NO_PLAN, NO_PLAN);
const SHARED = everyone(ALLOWED);
const STYLISTS = when(WRONG_ROLE, ALLOWED, WRONG_ROLE);
const OPS = when(WRONG_ROLE, WRONG_ROLE, ALLOWED);

export const EXPECTED_ACCESS = {
  'GET /health': PUBLIC,
  'GET /service': PUBLIC,
  'POST /auth/signup': PUBLIC,
  'POST /auth/login': PUBLIC,
  'POST /auth/reset-code': PUBLIC,
  'POST /auth/reset-password': PUBLIC,
  'POST /auth/logout': PERSONAL,
  'DELETE /account': MEMBERS,
  'GET /members/me': PERSONAL,
  'PATCH /members/me': everyone(NOT_THEIR_PHOTO),
  'PATCH /members/me/never-send': PERSONAL,
  'PUT /members/me/push-token': PERSONAL,
  // Staff accounts of the stand-in have another password.
  'PUT /members/me/password': when(THEIR_OWN, '422 invalid', '422 invalid'),
  'PUT /members/me/email': when(THEIR_OWN, '422 invalid', '422 invalid'),
  'DELETE /members/me/pending-email': PERSONAL,
  // Their emails count as confirmed, too.
  'POST /members/me/email/code': when(THEIR_OWN, CONFIRMED, CONFIRMED),
  'POST /members/me/email/confirm': when('422 wrong_code', THEIR_OWN, THEIR_OWN),
  'GET /notifications': PERSONAL,
  'POST /notifications/read': PERSONAL,
  'POST /notifications/:notificationId/read': HERS_ALONE,
  'POST /media': PERSONAL,
  'GET /media/:mediaId': HERS_ALONE,

  'GET /plans': PUBLIC,
  'GET /subscription': PERSONAL,
  'GET /subscription/quote': PERSONAL,
  'POST /subscription': membersOnly('409 already_subscribed'),
  'PATCH /subscription': NEEDS_A_PLAN,
  'DELETE /subscription': NEEDS_A_PLAN,
  'POST /subscription/pause': NEEDS_A_PLAN,
  'POST /subscription/resume': NEEDS_A_PLAN,
  'POST /subscription/pay': NEEDS_A_PLAN,
  'PUT /payment-method': PERSONAL,
  'GET /charges': PERSONAL,

  'GET /items/for-you': PERSONAL,
  'GET /items': PERSONAL,
  'GET /items/vocabulary': PERSONAL,
  'GET /items/:itemId': PERSONAL,
  'GET /items/:itemId/similar': PERSONAL,
  'GET /search-history': PERSONAL,
  'POST /search-history': PERSONAL,
  'DELETE /search-history': PERSONAL,
  'GET /favorites': PERSONAL,
  'GET /favorites/ids': PERSONAL,
  'PUT /favorites/:itemId': PERSONAL,
  'DELETE /favorites/:itemId': PERSONAL,
  'GET /previews': PERSONAL,
  'GET /preview-ratings': PERSONAL,
  'PUT /preview-ratings/:itemId': MEMBERS,

  'GET /closet': MEMBERS,
  'PUT /closet/:itemId': MEMBERS,
  'DELETE /closet/:itemId': MEMBERS,
  'POST /closet/order': MEMBERS,
  'POST /closet/to-favorites': MEMBERS,
  'POST /closet/fill': MEMBERS,
  'POST /shipments': membersOnly('409 closet_changed'),
  'GET /shipments': PERSONAL,
  'GET /shipments/:shipmentId': HERS_AND_OPS,
  'POST /shipments/:shipmentId/cancel': HERS_AND_OPS,
  'POST /shipments/:shipmentId/confirm-delivery': HERS_AND_OPS,
  'POST /shipments/:shipmentId/returns': membersOnly(MISSING),
  'DELETE /returns/:returnId': membersOnly(MISSING),
  'POST /purchases': membersOnly(MISSING),
  'GET /purchases/:purchaseId': HERS_ALONE,

  'GET /looks': SHARED,
  'GET /looks/:lookId': SHARED,
  // Her Look tags a piece that the other member has not rented.
  'POST /looks': membersOnly('422 invalid'),
  'DELETE /looks/:lookId': HERS_ALONE,
  'GET /members/me/rented-items': PERSONAL,
  'PUT /looks/:lookId/like': membersOnly(ALLOWED),
  'DELETE /looks/:lookId/like': MEMBERS,
  'POST /looks/:lookId/reports': MEMBERS,
  'GET /looks/:lookId/comments': SHARED,
  'POST /looks/:lookId/comments': membersOnly(ALLOWED),
  'DELETE /looks/:lookId/comments/:commentId': HERS_AND_OPS,
  'POST /looks/:lookId/comments/:commentId/reports': MEMBERS,
  'GET /blocks': PERSONAL,
  'PUT /blocks/:memberId': MEMBERS,
  'DELETE /blocks/:memberId': PERSONAL,

  'GET /items/:itemId/reviews': SHARED,
  'POST /items/:itemId/reviews': membersOnly('409 not_reviewable'),
  'GET /items/:itemId/reviews/mine': MEMBERS,
  'DELETE /items/:itemId/reviews/mine': membersOnly(MISSING),
  'POST /reviews/:reviewId/reports': MEMBERS,
  'GET /members/me/unreviewed-items': MEMBERS,
  'GET /members/me/pieces': MEMBERS,

  'GET /chat/:threadId/messages': HERS_AND_STYLISTS,
  'POST /chat/:threadId/messages': HERS_AND_STYLISTS,
  'GET /picks': MEMBERS,
  'GET /stylist/chats': STYLISTS,
  'GET /stylist/members/:memberId': STYLISTS,
  'PUT /stylist/members/:memberId/picks/:itemId': STYLISTS,
  'DELETE /stylist/members/:memberId/picks/:itemId': STYLISTS,

  'GET /staff/counts': OPS,
  'GET /staff/shipments': OPS,
  'PATCH /staff/shipments/:shipmentId': OPS,
  'PATCH /staff/shipments/:shipmentId/items/:itemId': OPS,
  'GET /staff/shipments/:shipmentId/packing-slip': OPS,
  'POST /staff/returns/:returnId/receive': OPS,
  'POST /staff/returns/:returnId/clean': OPS,
  'GET /staff/items': OPS,
  'POST /staff/items': when(WRONG_ROLE, WRONG_ROLE, NOT_THEIR_PHOTO),
  'GET /staff/items/:itemId': OPS,
  'PATCH /staff/items/:itemId': when(WRONG_ROLE, WRONG_ROLE, NOT_THEIR_PHOTO),
  'PUT /staff/items/:itemId/stock': OPS,
  'GET /staff/items/:itemId/ledger': OPS,
  'GET /staff/items/:itemId/damage': OPS,
  'GET /staff/members': OPS,
  'GET /staff/members/:memberId': OPS,
  'GET /staff/members/:memberId/charges': OPS,
  'PUT /staff/members/:memberId/email': OPS,
  'POST /staff/members/:memberId/reset-code': OPS,
  'DELETE /staff/members/:memberId/subscription': OPS,
  'POST /staff/members/:memberId/subscription/resume': OPS,
  'GET /staff/members/:memberId/events': OPS,
  'GET /staff/team': OPS,
  'PATCH /staff/team/:staffId': OPS,
  'POST /staff/team/:staffId/password': OPS,
  'POST /staff/announcements': OPS,
  'GET /staff/looks': OPS,
  'PATCH /staff/looks/:lookId': OPS,
  'GET /staff/comments': OPS,
  'PATCH /staff/comments/:commentId': OPS,
  'GET /staff/reviews': OPS,
  'PATCH /staff/reviews/:reviewId': OPS,
};

/** Which of her secrets each kind of caller may ever be shown. */
export const MAY_KNOW = {
  signedOut: [],
  member: [],
  stylist: ['neverSend', 'chat', 'advice'],
  ops: ['email', 'street', 'trackingCode'],
};

/** All that a stylist's request can change, so no stock, shipment or charge. */
export const STYLISTS_TABLES = [
  'members',
  'sessions',
  'mailed_codes',
  'favorites',
  'search_entries',
  'media',
  'chat_messages',
  'chat_threads',
  'stylist_picks',
  'notifications',
];
