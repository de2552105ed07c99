export const DEFAULT_NOTIF_PREFS = { feed: true, shipments: true, stylist: true, promos: false };

/** The toggle that governs each kind. A kind with none is always sent. */
export const TOGGLE_OF_KIND = {
  closet_sold_out: 'shipments',
  closet_back_in_stock: 'shipments',
  shipment_status: 'shipments',
  box_ready: 'shipments',
  fit_feedback: 'feed',
  look_comment: 'feed',
  stylist_message: 'stylist',
  stylist_pick: 'stylist',
  promo: 'promos',
  preview_live: 'promos',
  billing: null,
  service: null,
};
