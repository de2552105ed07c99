import { Platform } from 'react-native';
import ADDRESSES from './addresses.json';

function links(config) {
  // Addresses give the web build its back button and reloads.
  return { enabled: Platform.OS === 'web', prefixes: [], config };
}

function linksOf({ tabs, screens }) {
  const { everyone } = ADDRESSES;
  return links({
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: { ...everyone.tabs, ...tabs } }, ...everyone.screens, ...screens },
  });
}

export const LINKS_OF_ROLE = {
  member: linksOf(ADDRESSES.member),
  ops: linksOf(ADDRESSES.ops),
  stylist: linksOf(ADDRESSES.stylist),
};

export const SIGNED_OUT_LINKS = links({ screens: { Welcome: '' } });
