import { Platform } from 'react-native';
import ADDRESSES from './addresses.json';

// Addresses give the web build its back button and reloads, and phones their links.
function linksOf({ tabs, screens }) {
  const { everyone } = ADDRESSES;
  return {
    prefixes: ['clothingrental://'],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { ...everyone.tabs, ...tabs } },
        ...everyone.screens,
        ...screens,
      },
    },
  };
}

export const LINKS_OF_ROLE = {
  member: linksOf(ADDRESSES.member),
  ops: linksOf(ADDRESSES.ops),
  stylist: linksOf(ADDRESSES.stylist),
};

export const SIGNED_OUT_LINKS = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { screens: { Welcome: '' } },
};
