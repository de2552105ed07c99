import { Platform } from 'react-native';

/** Props that let a browser's keyboard scroll a view, which may hold no control to land on. */
export function scrollStop(label) {
  return Platform.OS === 'web' ? { tabIndex: 0, role: 'group', 'aria-label': label } : {};
}
