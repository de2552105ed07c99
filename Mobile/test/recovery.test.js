import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { reportCrash, setCrashReportMember } from '../src/services/device/crashReports';
import * as serverAddress from '../src/services/device/serverAddress';
import { launch, launchAs, press, world } from './support/app';
import { network } from './support/network';

const mockFault = new Error('A fault');

jest.mock('../src/services/device/crashReports');
jest.mock('../src/Screens/Catalog/BrowseScreen', () => ({
  BrowseScreen() {
    throw mockFault;
  },
}));

async function crash() {
  // React logs the error that the boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const member = await world.member();
  await launchAs(member);
  await press('Browse');
  await screen.findByText('Something went wrong on this screen.');
  logError.mockRestore();
  return member;
}

test('a screen that crashes is reported under her id, and she can carry on', async () => {
  const member = await crash();
  expect(setCrashReportMember.mock.calls).toEqual([[member.id]]);
  expect(reportCrash.mock.calls).toEqual([[mockFault]]);
  await press('Try again');
  expect(await screen.findByText('Your next box')).toBeOnTheScreen();
});

test('after a crash she can sign out', async () => {
  await crash();
  await press('Sign out');
  expect(await screen.findByText('You are signed out.')).toBeOnTheScreen();
  expect(setCrashReportMember).toHaveBeenLastCalledWith(null);
});

test('the offline note follows the phone’s network, and NetInfo polls nobody', async () => {
  await launchAs(await world.member());
  await screen.findByText('Your next box');
  const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls;
  expect(reachabilityShouldRun()).toBe(false);

  function connect(isConnected) {
    network.isDown = !isConnected;
    act(() => NetInfo.addEventListener.mock.calls.forEach(([hear]) => hear({ isConnected })));
  }
  connect(false);
  await screen.findByText(/offline/i);
  connect(true);
  await waitFor(() => expect(screen.queryByText(/offline/i)).toBeNull());
});

test.each([
  ['https://rental.example.com/', true],
  ['http://rental.example.com', false],
  ['', false],
])('a release with the server at “%s” can use it: %s', (address, isUsable) => {
  const ownAddress = process.env.EXPO_PUBLIC_SERVER_URL;
  process.env.EXPO_PUBLIC_SERVER_URL = address;
  globalThis.__DEV__ = false;
  let release;
  jest.isolateModules(() => (release = require('../src/services/device/serverAddress')));
  globalThis.__DEV__ = true;
  process.env.EXPO_PUBLIC_SERVER_URL = ownAddress;

  expect(release.IS_SERVER_USABLE).toBe(isUsable);
  expect(release.SERVER_URL).not.toMatch(/\/$/);
});

test('a release with no usable server says so', async () => {
  const unusable = jest.replaceProperty(serverAddress, 'IS_SERVER_USABLE', false);
  launch();
  expect(await screen.findByText(/^This build has no server/)).toBeOnTheScreen();
  unusable.restore();
});
