import sharp from 'sharp';

/** A picture of one color, to encode as a test needs. */
export function plainPicture(width = 30, height = 40, background = 'navy') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function samplePhoto(background, { width = 300, height = 400 } = {}) {
  return plainPicture(width, height, background).jpeg().toBuffer();
}

/** Uploads these bytes, or else a sample photo. Resolves to its URL. */
export async function upload(client, bytes) {
  const form = new FormData();
  const content = bytes ?? (await samplePhoto());
  form.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  return (await client.post('/media', form)).url;
}
