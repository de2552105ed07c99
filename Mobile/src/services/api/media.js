import { photoFile } from '../device/photoFile';
import { http } from './client';

// The usual 10 seconds would call a slow uplink offline, however often the user tried.
const UPLOAD_TIMEOUT_MS = 60_000;

async function upload(uri) {
  const form = new FormData();
  form.append('file', await photoFile(uri));
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await http.post('/media', form, { headers, timeout: UPLOAD_TIMEOUT_MS })).url;
}

export const mediaApi = {
  /**
   * Uploads each `{ uri, url }` that has no `url` yet, and resolves to all the urls.
   * @param onUploaded gets the list after each one, so that a retry sends only the rest
   */
  async uploadAll(photos, onUploaded) {
    const uploaded = [...photos];
    for (const [index, photo] of photos.entries()) {
      if (photo.url) continue;
      uploaded[index] = { ...photo, url: await upload(photo.uri) };
      onUploaded([...uploaded]);
    }
    return uploaded.map((photo) => photo.url);
  },
};
