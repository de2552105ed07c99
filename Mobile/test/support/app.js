import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { openWorld, PASSWORD } from '../../../testing/world';
import App from '../../App';
import { SERVER_URL } from '../../src/services/device/serverAddress';
import { network } from './network';

configure({ asyncUtilTimeout: 30_000 });

// Under Jest a view has no native tag. Reanimated says so for each list, with a hundred-line stack.
const { warn } = console;
console.warn = (...parts) => /animatedRef is not initialized/.test(parts[0]) || warn(...parts);

/** The helpers of `openWorld`, once the tests run. */
export const world = {};

beforeAll(async () => {
  // Replies and pushes from a real server arrive when they will, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Object.assign(world, await openWorld(SERVER_URL));
});

beforeEach(() => {
  Object.assign(network, { isDown: false, hold: null });
  jest.clearAllMocks();
  return AsyncStorage.clear();
});

export async function press(name) {
  const control = await waitFor(() => {
    const match = screen.getAllByLabelText(name).at(-1);
    // Buttons let the second half of a double tap pass.
    expect(match).not.toHaveStyle({ pointerEvents: 'none' });
    return match;
  });
  fireEvent.press(control);
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function launch() {
  render(<App />);
}

export async function signIn({ email }) {
  await press('I’m a member');
  await type('Email', email);
  await type('Password', PASSWORD);
  await press('Sign in');
}

export async function launchAs(account) {
  launch();
  await signIn(account);
  await screen.findByLabelText('Account');
}

/** Starts the app as one who signed in earlier. */
export async function resumeAs({ token, ...member }) {
  await SecureStore.setItemAsync('sessionToken', token);
  await AsyncStorage.setItem('member', JSON.stringify(member));
  launch();
}
