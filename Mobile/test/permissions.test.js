import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PushService } from '../src/services/push/PushService';
import { launchAs, press, pressText, world } from './support/app';
import { picker } from './support/camera';

const SCRIPTED = { id: '1', kind: 'billing', title: 'A scripted push', body: 'Hello', data: {} };

const DENIED = { granted: false, status: 'denied' };

const denyCamera = () => picker.requestCameraPermissionsAsync.mockResolvedValueOnce(DENIED);
function denyLibrary() {
  picker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('Could not read the photo'));
  picker.getMediaLibraryPermissionsAsync.mockResolvedValueOnce(DENIED);
}
const denyStorage = () =>
  picker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

afterEach(() => PushService.playDeniedPermission(false));

test.each([
  ['camera', 'Camera', denyCamera, /^Camera access is off/],
  ['photo', 'Library', denyLibrary, /^Photo access is off/],
  ['storage', 'Camera', denyStorage, /^Camera access is off/],
])(
  'denied %s access is explained, with a link to settings',
  async (_kind, button, refuse, explanation) => {
    refuse();
    await launchAs(await world.member());
    await press('Feed');
    await press('New Look');
    await press(button);
    expect(await screen.findByText(explanation)).toBeOnTheScreen();

    await press('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  },
);

test('the library opens with no question, and its own failure is not called a refusal', async () => {
  picker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('Could not read the photo'));
  await launchAs(await world.member());
  await press('Feed');
  await press('New Look');
  await press('Library');
  await screen.findByText(/^We couldn’t open that as a photo/);
  expect(screen.queryByLabelText('Open Settings')).toBeNull();

  await press('Library');
  await screen.findByText(/^Photos \(2 of/);
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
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
