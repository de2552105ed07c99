import { Refusal } from '@clothing-rental/rules/refusal';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const LONGEST_EDGE = 1600;

const SOURCES = {
  camera: {
    askPermission: ImagePicker.requestCameraPermissionsAsync,
    open: ImagePicker.launchCameraAsync,
    denied: 'Camera access is off, so we can’t take a photo. You can allow it in Settings.',
  },
  library: {
    askPermission: ImagePicker.requestMediaLibraryPermissionsAsync,
    open: ImagePicker.launchImageLibraryAsync,
    denied: 'Photo access is off, so we can’t open your library. You can allow it in Settings.',
  },
};

// Saving as JPEG also converts an iPhone's HEIC, which the server does not take.
async function toSmallJpeg({ uri, width, height }) {
  const photo = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_EDGE) {
    photo.resize(width > height ? { width: LONGEST_EDGE } : { height: LONGEST_EDGE });
  }
  const rendered = await photo.renderAsync();
  const saved = await rendered.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return saved.uri;
}

/**
 * @param sourceName 'camera' or 'library'
 * @returns the `uris` of up to `limit` resized photos, and how many more were `leftOut`
 */
export async function pickPhotos(sourceName, limit) {
  const source = SOURCES[sourceName];
  const { granted } = await source.askPermission();
  if (!granted) throw new Refusal('permission_denied', source.denied);

  try {
    const options = { allowsMultipleSelection: sourceName === 'library', selectionLimit: limit };
    const assets = (await source.open({ mediaTypes: ['images'], ...options })).assets ?? [];
    const uris = await Promise.all(assets.slice(0, limit).map(toSmallJpeg));
    return { uris, leftOut: assets.length - uris.length };
  } catch {
    throw new Refusal('not_a_photo', 'We couldn’t open that as a photo. Please try another.');
  }
}
