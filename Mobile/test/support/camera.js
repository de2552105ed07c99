/* Stands in for the picker and the resizer. A chosen photo is a real file, which is uploaded. */
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const PICTURES = ['icon.png', 'icon-dark.png'].map(
  (file) => pathToFileURL(path.join(path.dirname(module.filename), '../../assets', file)).href,
);

const granted = async () => ({ granted: true, status: 'granted' });
const neverAsked = async () => ({ granted: false, status: 'undetermined' });
const chosen = (uris) => ({ assets: uris.map((uri) => ({ uri, width: 3024, height: 4032 })) });

export const picker = {
  requestCameraPermissionsAsync: jest.fn(granted),
  requestMediaLibraryPermissionsAsync: jest.fn(granted),
  getCameraPermissionsAsync: jest.fn(granted),
  getMediaLibraryPermissionsAsync: jest.fn(neverAsked),
  launchCameraAsync: jest.fn(async () => chosen(PICTURES.slice(0, 1))),
  launchImageLibraryAsync: jest.fn(async ({ selectionLimit }) =>
    chosen(PICTURES.slice(0, selectionLimit)),
  ),
};

export const resizer = { resize: jest.fn(), save: jest.fn(), release: jest.fn() };

function manipulate(uri) {
  const { resize, save, release } = resizer;
  async function saveAsync(options) {
    save(options);
    return { uri };
  }
  return { resize, release, renderAsync: async () => ({ saveAsync, release }) };
}

export const manipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
