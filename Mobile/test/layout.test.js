import { screen, waitFor } from '@testing-library/react-native';
import { Appearance, Keyboard, Platform, ScrollView, StyleSheet, TextInput } from 'react-native';
import { MessageBar } from '../src/Components/status/MessageBar';
import { launchAs, press, pressText, type, world } from './support/app';
import {
  closest,
  hideKeyboard,
  INSETS,
  KEYBOARD_HEIGHT,
  keyboardRoomOf,
  layOut,
  pressBack,
  SCREEN,
  showKeyboard,
  styleOf,
} from './support/system';

const isView = ({ type }) => type === 'View';
const paddedAround = (element, side) =>
  styleOf(closest(element, (view) => isView(view) && styleOf(view)?.[side] > 20))[side];

async function openAddress() {
  await launchAs(await world.member());
  await press('Account');
  await pressText('Shipping address');
  return screen.findByLabelText('City');
}

async function openSheet() {
  await press('Browse');
  await press(/^Category/);
  return screen.findByLabelText('Close');
}

afterEach(hideKeyboard);

test('a page’s bar and footer stay clear of the notch, the home bar and the keyboard', async () => {
  await openAddress();
  const save = screen.getByLabelText('Save');
  expect(paddedAround(screen.getByLabelText('Back'), 'paddingTop')).toBe(INSETS.top);
  expect(paddedAround(save, 'paddingBottom')).toBe(INSETS.bottom);

  const room = keyboardRoomOf(save);
  await layOut(room, { height: SCREEN.height - INSETS.bottom });
  await showKeyboard();
  expect(styleOf(room).paddingBottom + INSETS.bottom).toBe(KEYBOARD_HEIGHT);
  await hideKeyboard();
  expect(styleOf(room).paddingBottom).toBe(0);
});

test('a field that the keyboard would hide is scrolled into sight', async () => {
  const scroller = closest(await openAddress(), ({ type }) => type === ScrollView);
  const field = { top: 500, height: 48 };
  const measureLayout = (_content, onMeasured) => onMeasured(0, field.top, 300, field.height);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout });
  scroller.instance.getInnerViewRef = () => ({});
  scroller.instance.scrollTo = jest.fn();

  await layOut(scroller, { height: 350 });
  await showKeyboard();
  TextInput.State.currentlyFocusedInput.mockRestore();
  const [[{ y }]] = scroller.instance.scrollTo.mock.calls;
  expect(y).toBeLessThanOrEqual(field.top);
  expect(y + 350).toBeGreaterThan(field.top + field.height);
});

test('a message stays above the keyboard', async () => {
  const content = closest(await openAddress(), (view) => isView(view) && view.props.onLayout);
  const page = closest(
    keyboardRoomOf(content).parent,
    (view) => isView(view) && view.props.onLayout,
  );
  await layOut(page, { height: SCREEN.height });
  await layOut(content, { y: 100, height: SCREEN.height - 100 - KEYBOARD_HEIGHT });
  const bar = screen.UNSAFE_getByType(MessageBar).find(isView);
  expect(StyleSheet.flatten(bar.props.style).bottom).toBeGreaterThanOrEqual(KEYBOARD_HEIGHT);
});

test('a sheet puts away an open keyboard, and then sits on its own', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await launchAs(await world.member());
  await showKeyboard();
  const room = keyboardRoomOf(await openSheet());
  expect(dismiss).toHaveBeenCalled();

  await layOut(room, { height: SCREEN.height });
  await showKeyboard();
  const sheetPadding = paddedAround(screen.getByLabelText('Close'), 'paddingBottom');
  expect(styleOf(room).paddingBottom + sheetPadding).toBe(KEYBOARD_HEIGHT);
});

test('the system’s own controls follow her choice of appearance', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchAs(await world.member());
  await press('Account');
  await press('Dark');
  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
  await press('Automatic');
  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('unspecified'));
});

if (Platform.OS === 'android') {
  test('Back closes a sheet, then returns to the first tab', async () => {
    await launchAs(await world.member());
    await openSheet();
    pressBack();
    await waitFor(() => expect(screen.queryByLabelText('Close')).toBeNull());
    expect(screen.getByLabelText('Browse')).toBeSelected();

    pressBack();
    await waitFor(() => expect(screen.getByLabelText('For You')).toBeSelected());
  });

  test('Back asks before it drops what she typed, and Back again keeps it', async () => {
    await openAddress();
    await type('City', 'Salem');
    pressBack();
    await screen.findByText('Discard your changes?');
    pressBack();
    await waitFor(() => expect(screen.queryByText('Discard your changes?')).toBeNull());
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Salem');

    pressBack();
    await press('Discard');
    await waitFor(() => expect(screen.queryByLabelText('City')).toBeNull());
  });
}
