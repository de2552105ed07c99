/*
 * Every key of the query cache, what makes it stale, and whether it is kept offline.
 * Import it as `* as queryKeys`, so that lint refuses a name that is not here.
 */

/** `item(itemId)` is one query's key, and `item()` matches every query of that kind. */
function kind(...name) {
  return (...params) => [...name, ...params];
}

// Catalog
export const forYou = kind('forYou');
export const search = kind('search');
export const searchHistory = kind('searchHistory');
export const item = kind('item');
export const similar = kind('similar');
export const vocabulary = kind('vocabulary');
export const previews = kind('previews');
export const ratedPreviews = kind('ratedPreviews');

// Closet and shipping
export const closet = kind('closet');
export const favorites = kind('favorites');
export const favoriteIds = kind('favoriteIds');
export const removedItemIds = kind('removedItemIds');
export const heldPieces = kind('heldPieces');
export const shipments = kind('shipments');
export const shipment = kind('shipment');
export const receipt = kind('receipt');

// Billing
export const subscription = kind('subscription');
export const quote = kind('quote');
export const charges = kind('charges');

// Feed and reviews
export const looks = kind('looks');
export const look = kind('look');
export const comments = kind('comments');
export const rentedItems = kind('rentedItems');
export const blocked = kind('blocked');
export const reviews = kind('reviews');
export const ownReview = kind('reviews', 'own');
export const reviewToEdit = kind('reviewToEdit');
export const unreviewedItems = kind('unreviewedItems');

// Stylists
export const chats = kind('chats');
export const chat = kind('chat');
export const client = kind('client');
export const picks = kind('picks');

// Notifications
export const updates = kind('updates');
export const latestUpdates = kind('latestUpdates');
export const pushStatus = kind('pushStatus');
export const pushRegistration = kind('pushRegistration');

// Staff
const allStaff = kind('staff');
export const staffCounts = kind('staff', 'counts');
export const staffSearch = kind('staff', 'search');
export const staffReported = kind('staff', 'reported');
export const staffTeam = kind('staff', 'team');
export const staffMember = kind('staff', 'member');
export const staffCharges = kind('staff', 'charges');
export const staffEvents = kind('staff', 'events');
export const staffItem = kind('staff', 'item');
export const staffItemHistory = kind('staff', 'itemHistory');

// Not from the server
export const lookDraft = kind('lookDraft');
export const chatDraft = kind('chatDraft');
export const commentDraft = kind('commentDraft');
export const emailInvitation = kind('emailInvitation');
export const confirmedFigures = kind('confirmedFigures');
export const lazyModule = kind('lazyModule');

// Mutations that a screen watches
export const sendMessage = kind('sendMessage');
export const setLike = kind('setLike');
export const postLook = kind('postLook');

/** The kinds that hold pages of `items`. */
export const itemLists = [forYou, search, favorites];

// What a change made on this device makes stale
export const afterQueuedEdits = [closet, favorites, favoriteIds, item];
export const afterFill = [closet];
export const afterBillingChange = [subscription, charges, closet];
export const afterShipmentChange = [
  shipment,
  shipments,
  closet,
  subscription,
  heldPieces,
  unreviewedItems,
  allStaff,
];
export const afterSearchHistoryChange = [searchHistory];
export const afterPreviewRating = [previews, ratedPreviews];
export const afterNeverSendRemoval = [forYou];
export const afterFitProfileChange = [search];
export const afterNewLook = [looks];
export const afterPostAction = [looks, comments, reviews, allStaff];
export const afterUnblock = [blocked, looks, reviews];
export const afterPickChange = [client];
export const afterMarkRead = [updates, latestUpdates];
export const afterStaffChange = [allStaff];

/** Emptied, since the old ranking must not show while the new one loads. */
export const resetByFitProfileChange = [forYou];

// What the server's live events make stale
export const afterChatActivity = [chats];
export const afterNotification = [
  updates,
  closet,
  shipments,
  shipment,
  subscription,
  charges,
  item,
  picks,
  heldPieces,
  unreviewedItems,
];

/** By the `subject` of a `changed` event. */
export const afterChangedEvent = {
  // These two come in place of a notification that the member has turned off.
  shipments: afterNotification,
  stylist: afterNotification,
  // A block or a report may hide any of these.
  feed: [looks, look, comments, reviews, blocked, updates],
  updates: [updates],
};

/** Fetched again only when next shown, so that a list on screen keeps its order. */
export const afterStockChange = [forYou];
export const notificationsOfStockChange = ['box_ready', 'closet_back_in_stock', 'preview_live'];

/**
 * How many `queries` of each kind, and `pages` of each list, are stored on the device. Android caps
 * a stored value at 2 MB. Devices hold these keys, so renaming one loses what it stored.
 */
export const keptOffline = [
  { kind: lookDraft, queries: 1 },
  { kind: chatDraft, queries: 50 },
  { kind: commentDraft, queries: 20 },
  { kind: emailInvitation, queries: 1 },
  { kind: picks, queries: 1 },
  { kind: heldPieces, queries: 1 },
  { kind: closet, queries: 1 },
  { kind: favorites, queries: 1, pages: 12 },
  { kind: favoriteIds, queries: 1 },
  { kind: forYou, queries: 1, pages: 6 },
  { kind: vocabulary, queries: 1 },
  { kind: subscription, queries: 1 },
  { kind: shipments, queries: 2, pages: 1 },
  { kind: shipment, queries: 5 },
  { kind: search, queries: 6, pages: 3 },
  { kind: item, queries: 60 },
];
