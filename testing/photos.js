import sharp from 'sharp';

/** A plain JPEG of one color. */
export function samplePhoto(background, { width = 300, height = 400 } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export async function uploadPhoto(client, background = 'teal') {
  const form = new FormData();
  form.append('file', new Blob([await samplePhoto(background)]), 'photo.jpg');
  return (await client.post('/media', form)).url;
}
