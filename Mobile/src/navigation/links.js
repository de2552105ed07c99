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
const COMMON_SCREENS = { ShipmentDetail: 'shipments/:shipmentId', LookDetail: 'looks/:lookId' };

export const MEMBER_LINKS = linksFor(
  { ...COMMON_TABS, ForYou: 'for-you', Browse: 'browse', Closet: 'closet', Shipments: 'shipments' },
  {
    ...COMMON_SCREENS,
    FitProfile: 'fit-profile',
    Plans: 'plans',
    ItemDetail: 'items/:itemId',
    Preview: 'preview',
    Purchase: 'shipments/:shipmentId/buy/:itemId',
    Receipt: 'receipts/:purchaseId',
    NewLook: 'new-look',
    Updates: 'updates',
    Membership: 'membership',
    Charges: 'charges',
    Address: 'address',
    Blocked: 'blocked',
  },
);

export const STAFF_LINKS = linksFor(
  { ...COMMON_TABS, Work: 'work', Stock: 'stock', Members: 'members' },
  {
    ...COMMON_SCREENS,
    CheckIn: 'shipments/:shipmentId/check-in',
    StockItem: 'stock/:itemId',
    ItemForm: 'style',
    Member: 'members/:memberId',
    Announce: 'announce',
  },
);

export const SIGNED_OUT_LINKS = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { screens: { Welcome: '' } },
};
