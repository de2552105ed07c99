import { Refusal } from '@clothing-rental/rules/refusal';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const LONGEST_EDGE = 1600;
const NOT_A_PHOTO = 'We couldn’t open that as a photo. Please try another.';

const SOURCES = {
  camera: {
    askPermission: ImagePicker.requestCameraPermissionsAsync,
    readPermission: ImagePicker.getCameraPermissionsAsync,
    open: ImagePicker.launchCameraAsync,
    denied: 'Camera access is off, so we can’t take a photo. You can allow it in Settings.',
    failed: 'We couldn’t open the camera. You can choose a photo from your library instead.',
  },
  // The system's picker hands over only what is chosen, so there is nothing to ask first.
  library: {
    readPermission: ImagePicker.getMediaLibraryPermissionsAsync,
    open: ImagePicker.launchImageLibraryAsync,
    denied: 'Photo access is off, so we can’t open your library. You can allow it in Settings.',
    failed: NOT_A_PHOTO,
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
  // A decoded photo takes tens of megabytes, which the garbage collector cannot see.
  photo.release();
  rendered.release();
  return saved.uri;
}

async function isRefusedAccess(source, error) {
  // Before Android 10, the camera also asks for storage as it opens.
  if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return true;
  return (await source.readPermission()).status === 'denied';
}

async function choose(source, options) {
  const denied = new Refusal('permission_denied', source.denied);
  if (source.askPermission && !(await source.askPermission()).granted) throw denied;
  try {
    return (await source.open({ mediaTypes: ['images'], ...options })).assets ?? [];
  } catch (error) {
    if (await isRefusedAccess(source, error)) throw denied;
    throw new Refusal('not_a_photo', source.failed);
  }
}

/**
 * @param sourceName 'camera' or 'library'
 * @returns the `uris` of up to `limit` resized photos, and how many more were `leftOut`
 */
export async function pickPhotos(sourceName, limit) {
  const allowsMultipleSelection = sourceName === 'library';
  const assets = await choose(SOURCES[sourceName], {
    allowsMultipleSelection,
    selectionLimit: limit,
  });

  const uris = [];
  try {
    for (const asset of assets.slice(0, limit)) uris.push(await toSmallJpeg(asset));
  } catch {
    throw new Refusal('not_a_photo', NOT_A_PHOTO);
  }
  return { uris, leftOut: assets.length - uris.length };
}
