import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PushService } from '../src/services/push/PushService';
import { launchAs, press, pressText, world } from './support/app';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
}));

const SCRIPTED = { id: '1', kind: 'billing', title: 'A scripted push', body: 'Hello', data: {} };

afterEach(() => {
  PushService.playDeniedPermission(false);
  jest.clearAllMocks();
});

test.each([
  ['Camera', /^Camera access is off/],
  ['Library', /^Photo access is off/],
])('denied %s access is explained, with a link to settings', async (button, explanation) => {
  await launchAs(await world.member());
  await press('Feed');
  await press('New Look');
  await press(button);
  expect(await screen.findByText(explanation)).toBeOnTheScreen();

  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('with notifications denied, Account says that they are off and no banner shows', async () => {
  await PushService.setEnabled(true);
  PushService.playDeniedPermission();
  await launchAs(await world.member());
  await press('Account');
  expect(await screen.findByText(/^Notifications are off.*Settings/)).toBeOnTheScreen();

  await act(() => PushService.emit(SCRIPTED));
  expect(screen.queryByText(SCRIPTED.title)).toBeNull();
  expect(await PushService.register()).toBeNull();
});

test('permission is not asked at launch; once given, a push shows and opens its subject', async () => {
  const member = await world.member();
  await world.fillCloset(member, await world.items(1));
  await launchAs(member);
  await screen.findByText('Your next box');
  expect(screen.queryByLabelText('Notify me')).toBeNull();

  await press('Closet');
  await press('Notify me');
  await act(() => PushService.getStatus());
  await act(() => PushService.emit(SCRIPTED));
  await pressText(SCRIPTED.title);
  expect(await screen.findByText('Change plan')).toBeOnTheScreen();
});
