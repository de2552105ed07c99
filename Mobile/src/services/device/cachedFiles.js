import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// The picker's copies, the resized photos and the packing slips. Libraries own the rest.
const PRIVATE_NAMES = /^(ImagePicker|ImageManipulator|.+\.pdf)$/;

async function deletePrivateFiles() {
  const entries = Paths.cache.list().filter(({ name }) => PRIVATE_NAMES.test(name));
  await Promise.all(entries.map(async (entry) => entry.delete()));
}

/** Removes the photos and documents that an account has left in the cache folder. */
export async function clearCachedFiles() {
  await Promise.all([deletePrivateFiles(), Image.clearDiskCache(), Image.clearMemoryCache()]);
}
