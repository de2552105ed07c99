/* Starts the app on what the released one left on a phone. See Server/test/released/README.md. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import PHONE_STORAGE from '../../Server/test/released/phoneStorage.json';
import { apiClient } from '../../testing/client';
import { http } from '../src/services/api/client';
import * as serverAddress from '../src/services/device/serverAddress';
import { storage } from '../src/services/device/storage';
import { launch, press } from './support/app';
import { network } from './support/network';

const TOKEN = 'session-of-pias-phone';
const QUEUE_KEY = `edits:${PHONE_STORAGE.member.id}`;

let server;
let member;

beforeAll(async () => {
  const program = require.resolve('./support/serveReleasedShop.mjs');
  server = spawn(process.execPath, [program], { env: {}, stdio: ['ignore', 'pipe', 'inherit'] });
  const [url] = await once(createInterface(server.stdout), 'line');
  jest.replaceProperty(serverAddress, 'SERVER_URL', url);
  http.defaults.baseURL = `${url}/api`;
  member = apiClient(url, TOKEN);
});

afterAll(async () => {
  server.kill();
  await once(server, 'exit');
});

test('the released app’s offline edits show at once, and each reaches the server once', async () => {
  await SecureStore.setItemAsync('sessionToken', TOKEN);
  for (const [key, value] of Object.entries(PHONE_STORAGE)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  const sentKeys = [];
  http.interceptors.request.use((request) => {
    const key = request.headers['Idempotency-Key'];
    if (key && !network.isDown) sentKeys.push(key);
    return request;
  });

  network.isDown = true;
  launch();
  await press('Closet');
  await screen.findByLabelText(/Pleated Skirt, size M/);
  expect(screen.queryByLabelText(/Wool Coat, size M/)).toBeNull();

  network.isDown = false;
  await waitFor(async () => expect((await storage.read(QUEUE_KEY)).edits).toEqual([]));
  expect(sentKeys).toEqual(PHONE_STORAGE[QUEUE_KEY].edits.map((edit) => edit.key));

  // The server had already added the skirt, which was then removed on another device.
  const { entries } = await member.get('/closet');
  expect(entries.map(({ item }) => item.name)).toEqual(['Slip Dress', 'Wrap Dress']);
  const { items } = await member.get('/favorites');
  expect(items.map(({ name }) => name)).toEqual(['Silk Blouse', 'Pleated Skirt', 'Poplin Shirt']);
});
