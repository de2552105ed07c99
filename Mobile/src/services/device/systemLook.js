import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/**
 * Makes the keyboard, the pickers and the window behind the app follow the user's choice of
 * appearance.
 */
export function matchSystemLook(choice, colors) {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  setBackgroundColorAsync(colors.page);
}
