import { Platform } from 'react-native';

function linksFor(tabs, screens) {
  return {
    // Addresses give the web build its back button and reloads.
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: tabs }, ...screens } },
  };
}

const COMMON_TABS = { Feed: 'feed', Account: 'account' };
const COMMON_SCREENS = {
  LookDetail: 'looks/:lookId',
  AuthorLooks: 'looks/by/:authorId',
  NameAndPhoto: 'name-and-photo',
  Password: 'password',
  NotFound: '*',
};

const MEMBER_LINKS = linksFor(
  { ...COMMON_TABS, ForYou: 'for-you', Browse: 'browse', Closet: 'closet', Shipments: 'shipments' },
  {
    ...COMMON_SCREENS,
    FitProfile: 'fit-profile',
    Plans: 'plans',
    ItemDetail: 'items/:itemId',
    Reviews: 'items/:itemId/reviews',
    ReviewForm: 'items/:itemId/review',
    Preview: 'preview',
    StylistChat: 'stylist',
    ShipmentDetail: 'shipments/:shipmentId',
    Purchase: 'shipments/:shipmentId/buy/:itemId',
    Receipt: 'receipts/:purchaseId',
    NewLook: 'new-look',
    Updates: 'updates',
    Membership: 'membership',
    Charges: 'charges',
    Address: 'address',
    Blocked: 'blocked',
    DeleteAccount: 'delete-account',
  },
);

const OPS_LINKS = linksFor(
  { ...COMMON_TABS, Inbox: 'inbox', Stock: 'stock', Members: 'members' },
  {
    ...COMMON_SCREENS,
    ShipmentDetail: 'shipments/:shipmentId',
    CheckIn: 'shipments/:shipmentId/check-in',
    StockItem: 'stock/:itemId',
    ItemForm: 'style',
    Member: 'members/:memberId',
    Announce: 'announce',
  },
);

const STYLIST_LINKS = linksFor(
  { ...COMMON_TABS, Inbox: 'inbox' },
  { ...COMMON_SCREENS, ClientChat: 'chats/:memberId', Client: 'members/:memberId' },
);

export const LINKS_OF_ROLE = { member: MEMBER_LINKS, ops: OPS_LINKS, stylist: STYLIST_LINKS };

export const SIGNED_OUT_LINKS = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { screens: { Welcome: '' } },
};
