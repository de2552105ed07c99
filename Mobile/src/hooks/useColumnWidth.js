import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '../theme/metrics';

/** The app's width: the screen's on a phone, a centered column's in a wide browser. */
export function useColumnWidth() {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH);
}
