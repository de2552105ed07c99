import { invalid, Refusal } from '@clothing-rental/rules/refusal';
import sharp from 'sharp';

export const PHOTO_BYTES_LIMIT = 15 * 1024 * 1024;
export const VERSION_WIDTHS = [160, 480, 960];

const PIXEL_LIMIT = 60_000_000;
// Admits a progressive JPEG of that many pixels, with the halved color that phones and cameras use.
const DECODED_BYTES_LIMIT = 180_000_000;
const STORED_EDGE = 1600;

// sharp would also parse SVG, TIFF and more, none of which a camera sends.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});

// No photo is decoded twice, and the cache would keep the last ones' pixels.
sharp.cache(false);

export function photoTooLarge() {
  return new Refusal('too_large', 'A photo can be at most 15 MB and 60 megapixels.', {
    status: 413,
  });
}

function notAPhoto() {
  return invalid({ file: 'That file is not a JPEG, PNG or WebP photo.' }, 'not_a_photo');
}

/** A progressive JPEG or an interlaced PNG is held whole while it is decoded. Others are streamed. */
function checkDecodedSize({ isProgressive, format, width, height, ...samples }) {
  const channels = samples.chromaSubsampling === '4:2:0' ? 1.5 : samples.channels;
  // A JPEG is held as 16-bit coefficients.
  const bytesPerSample = format === 'jpeg' || samples.depth === 'ushort' ? 2 : 1;
  if (!isProgressive || width * height * channels * bytesPerSample <= DECODED_BYTES_LIMIT) return;
  const message = 'That photo is too large to open. Make it smaller, or save it as a plain JPEG.';
  throw new Refusal('too_large', message, { status: 413 });
}

/** An upright JPEG of at most 1600 pixels a side, with no location or other metadata. */
export async function encodePhoto(bytes) {
  if (bytes.length > PHOTO_BYTES_LIMIT) throw photoTooLarge();
  try {
    const photo = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
    const header = await photo.metadata();
    if (header.width * header.height > PIXEL_LIMIT) throw photoTooLarge();
    checkDecodedSize(header);
    return await photo
      .autoOrient()
      .resize(STORED_EDGE, STORED_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 88 })
      .toBuffer();
  } catch (error) {
    throw error instanceof Refusal ? error : notAPhoto();
  }
}

export function encodeVersion(jpeg, width) {
  return sharp(jpeg)
    .resize({ width, withoutEnlargement: true })
    .webp({ quality: 82, effort: 2 })
    .toBuffer();
}
