import { File } from 'expo-file-system';

/** A local photo in the form that FormData takes on a phone. */
export async function photoFile(uri) {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}

/** The system may clear the folder that resized photos are saved in. */
export async function isOnDevice(uri) {
  return new File(uri).exists;
}
