export const ICON_OF_KIND = {
  closet_sold_out: 'hanger',
  closet_back_in_stock: 'hanger',
  shipment_status: 'truck-outline',
  box_ready: 'package-variant',
  fit_feedback: 'mirror',
  look_comment: 'comment-outline',
  stylist_message: 'chat-outline',
  stylist_pick: 'creation',
  promo: 'tag-outline',
  preview_live: 'star-outline',
  billing: 'credit-card-outline',
  service: 'information-outline',
};
