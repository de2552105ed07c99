/* What the phone's system does to the app: layout, the keyboard and Android's back button. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import STYLE_ATTRIBUTES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';
import { create as createPayload } from 'react-native/Libraries/ReactNative/ReactFabricPublicInstance/ReactNativeAttributePayload';
import { initialWindowMetrics } from 'react-native-safe-area-context';

export const SCREEN = { width: 390, height: 844 };
export const INSETS = initialWindowMetrics.insets;
export const KEYBOARD_HEIGHT = 300;

export const styleOf = (element) => StyleSheet.flatten(element.props.style);

/** What the renderer sends to a component's native view. It can differ from `styleOf`. */
export function nativeStyleOf(component) {
  const { style } = component.find(({ type }) => typeof type === 'string').props;
  return createPayload({ style }, { style: STYLE_ATTRIBUTES });
}

export function closest(element, isWanted) {
  return isWanted(element) ? element : closest(element.parent, isWanted);
}

export function layOut(element, { y = 0, height }) {
  const layout = { x: 0, y, width: SCREEN.width, height };
  return act(async () => element.props.onLayout({ persist() {}, nativeEvent: { layout } }));
}

/** The view that makes room for the keyboard around `element`. */
export function keyboardRoomOf(element) {
  const avoider = closest(element, ({ type }) => type === KeyboardAvoidingView);
  return avoider.find(({ type }) => typeof type === 'string');
}

async function moveKeyboard(change, height) {
  const endCoordinates = { screenX: 0, screenY: SCREEN.height - height, height };
  const moments = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  for (const moment of moments) {
    await act(async () =>
      DeviceEventEmitter.emit(`keyboard${moment}${change}`, { endCoordinates }),
    );
  }
}

export const showKeyboard = () => moveKeyboard('Show', KEYBOARD_HEIGHT);
export const hideKeyboard = () => moveKeyboard('Hide', 0);

/** Android gives the button to an open sheet, and otherwise to the app. */
export function pressBack() {
  const sheet = screen.root.findAll(({ type }) => type === 'Modal').at(-1);
  if (sheet) fireEvent(sheet, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
