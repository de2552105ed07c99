import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError, getAdapter } from 'axios';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as SecureStore from 'expo-secure-store';
import { apiClient } from '../../testing/client';
import { http } from '../src/services/api/client';
import { storage } from '../src/services/device/storage';
import { launch, launchAs, press, pressText, signIn, world } from './support/app';
import { keychainText } from './support/keychain';
import { network } from './support/network';

const send = getAdapter(http.defaults.adapter);

/** What happens to a sign-out on its way. Other requests pass. */
let sendSignOut;
http.defaults.adapter = (config) => (config.url === '/auth/logout' ? sendSignOut : send)(config);

beforeEach(() => {
  sendSignOut = send;
});

function failWith(response) {
  return jest.fn(async (config) => {
    throw new AxiosError('It failed', undefined, config, undefined, response);
  });
}

const storedToken = () => SecureStore.getItemAsync('sessionToken');

function isAlive(token) {
  return apiClient(world.url, token)
    .get('/members/me')
    .then(
      () => true,
      (error) => (error.status === 401 ? false : Promise.reject(error)),
    );
}

/** Resolves to the token of the session that has signed out. */
async function signOut() {
  await press('Account');
  const token = await storedToken();
  await pressText('Sign out');
  await screen.findByText('You are signed out.');
  await waitFor(async () => expect(await storedToken()).toBeNull());
  return token;
}

async function expectEnded(token) {
  await waitFor(() => expect(keychainText()).not.toContain(token));
  expect(await isAlive(token)).toBe(false);
}

function restart() {
  screen.unmount();
  launch();
}

test('a sign-out offline opens nothing after a restart, and ends once the connection returns', async () => {
  await launchAs(await world.member());
  network.isDown = true;
  const token = await signOut();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(token);

  restart();
  await screen.findByLabelText('Create account');
  expect(await isAlive(token)).toBe(true);

  network.isDown = false;
  await expectEnded(token);
  expect(screen.getByLabelText('Create account')).toBeOnTheScreen();
});

test('sign-outs that the server failed all end later, and her new session goes on', async () => {
  const member = await world.member();
  sendSignOut = failWith({ status: 503 });
  await launchAs(member);
  const first = await signOut();
  await signIn(await world.member());
  const second = await signOut();
  await signIn(member);
  await screen.findByText('Your next box');
  expect([await isAlive(first), await isAlive(second)]).toEqual([true, true]);

  sendSignOut = send;
  await expectEnded(first);
  await expectEnded(second);
  expect(await isAlive(await storedToken())).toBe(true);
  expect(screen.getByText('Your next box')).toBeOnTheScreen();
});

test('after a lost reply, the 401 settles the sign-out and leaves the next person in', async () => {
  const loseReply = failWith(undefined);
  sendSignOut = (config) => send(config).finally(() => loseReply(config));
  await launchAs(await world.member());
  const token = await signOut();
  await signIn(await world.member());
  await screen.findByText('Your next box');
  expect(keychainText()).toContain(token);

  sendSignOut = send;
  await expectEnded(token);
  expect(await isAlive(await storedToken())).toBe(true);
  expect(screen.getByText('Your next box')).toBeOnTheScreen();
});

test('storage that fails does not keep the session open', async () => {
  await launchAs(await world.member());
  jest.spyOn(storage, 'remove').mockRejectedValueOnce(new Error('The disk is full'));
  await expectEnded(await signOut());
});

test('a token that outlived a reinstall signs nobody in, and its session ends', async () => {
  const { token } = await world.member();
  await SecureStore.setItemAsync('sessionToken', token);
  launch();
  await screen.findByLabelText('Create account');
  await expectEnded(token);
});

test('sign-out removes her photos from the phone, and leaves the files of libraries', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  const paths = ['ImagePicker/a.heic', 'ImageManipulator/b.jpg', 'ExponentAsset-font.ttf'];
  const files = paths.map((path) => new File(Paths.cache, path));
  files.forEach((file) => file.create({ intermediates: true }));
  await launchAs(await world.member());
  await signOut();
  expect(files.map((file) => file.exists)).toEqual([false, false, true]);
  expect(clearDiskCache).toHaveBeenCalled();
});
