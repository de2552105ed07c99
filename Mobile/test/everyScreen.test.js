/* Opens every screen, sheet and view that the browser's tests do, and fails on what only a phone minds. */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { Linking } from 'react-native';
import { STOPS_OF_ROLE } from '../../e2e/access/stops';
import { scheme } from '../app.config';
import ADDRESSES from '../src/navigation/addresses.json';
import { http } from '../src/services/api/client';
import * as serverAddress from '../src/services/device/serverAddress';
import { resumeAs } from './support/app';
import { pressBack } from './support/system';

let server;
let scene;
let logError;

// The scene has a server of its own, as the other files' data would crowd its lists.
beforeAll(async () => {
  const program = require.resolve('./support/serveScene.mjs');
  server = spawn(process.execPath, [program], { env: {}, stdio: ['ignore', 'pipe', 'inherit'] });
  const [line] = await once(createInterface(server.stdout), 'line');
  scene = JSON.parse(line);
  jest.replaceProperty(serverAddress, 'SERVER_URL', scene.url);
  http.defaults.baseURL = `${scene.url}/api`;
  logError = jest.spyOn(console, 'error');
});

afterAll(() => server.kill());

function stringsOutsideText(node) {
  if (node.type === 'Text') return [];
  return node.children.flatMap((child) =>
    typeof child === 'string' ? [child] : stringsOutsideText(child),
  );
}

async function expectShown(words) {
  if (words) await screen.findAllByText(words, { exact: false });
  expect(stringsOutsideText(screen.root)).toEqual([]);
  expect(logError.mock.calls).toEqual([]);
}

async function tap(role, name) {
  const control = await waitFor(() => {
    const match = screen.getAllByRole(role, { name }).at(-1);
    expect(match).not.toHaveStyle({ pointerEvents: 'none' });
    return match;
  });
  fireEvent.press(control);
}

async function visit(account, address, { params, shows, sheets = [], views = {} }) {
  const path = address.replace('*', 'nowhere').replace(/:(\w+)/g, (_param, name) => params[name]);
  Linking.getInitialURL.mockReturnValue(`${scheme}://${path}`);
  await resumeAs(account);
  await expectShown(shows);

  for (const opener of sheets) {
    await tap('button', opener);
    await screen.findByLabelText('Close');
    await expectShown();
    pressBack();
    await waitFor(() => expect(screen.queryByLabelText('Close')).toBeNull());
  }
  for (const [view, words] of Object.entries(views)) {
    await tap('radio', view);
    await expectShown(words);
  }
  screen.unmount();
}

describe.each(Object.keys(STOPS_OF_ROLE))('%s', (role) => {
  const { everyone, [role]: own } = ADDRESSES;
  const addresses = { ...everyone.tabs, ...own.tabs, ...everyone.screens, ...own.screens };

  test.each(Object.entries(addresses))('%s opens from its link', async (name, address) => {
    for (const stop of [STOPS_OF_ROLE[role](scene)[name]].flat()) {
      await visit(stop.as ?? scene[role], address, stop);
    }
  });
});
