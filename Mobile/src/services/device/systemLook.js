import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes the keyboard, the pickers and the window behind the app follow her choice of appearance. */
export function matchSystemLook(choice, colors) {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  setBackgroundColorAsync(colors.page);
}
