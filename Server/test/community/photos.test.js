import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { plainPicture, upload } from '../../../testing/photos.js';
import { postLook, startQuietWorld } from './support.js';

const world = await startQuietWorld();
const her = await world.member();

const BYTES_LIMIT = 15 * 1024 * 1024;

function download(viewer, url, headers) {
  return viewer.http.get(url, { baseURL: world.url, responseType: 'arraybuffer', headers });
}

async function describePhoto(url) {
  return sharp((await download(her, url)).data).metadata();
}

/** Stored 80 wide and 40 high with its left half white, and flagged to be turned clockwise. */
function sidewaysPhotoWithLocation() {
  return plainPicture(40, 40)
    .extend({ left: 40, background: 'white' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();
}

test('a photo comes back upright and without its location, in every size', async () => {
  const original = await sidewaysPhotoWithLocation();
  const sent = await sharp(original).metadata();
  assert.ok(sent.exif && sent.orientation === 6);
  const url = await upload(her, original);

  for (const version of [url, `${url}?w=160`]) {
    const photo = sharp((await download(her, version)).data);
    const { width, height, exif, xmp, orientation } = await photo.metadata();
    assert.deepEqual([width, height], [40, 80]);
    assert.deepEqual([exif, xmp, orientation], [undefined, undefined, undefined]);
    const brightness = await photo.greyscale().raw().toBuffer();
    assert.ok(brightness.at(0) > 200 && brightness.at(-1) < 100, 'the white half is on top');
  }
});

test('PNG and WebP are taken too, and a large photo is served in smaller versions', async () => {
  for (const format of ['png', 'webp']) {
    const url = await upload(her, await plainPicture(2000, 1000).toFormat(format).toBuffer());
    const { format: storedAs, width } = await describePhoto(url);
    assert.deepEqual([storedAs, width], ['jpeg', 1600]);
    assert.equal((await describePhoto(`${url}?w=400`)).width, 480);
    assert.equal((await download(her, `${url}?w=wide`)).status, 422);
  }
});

test('a file that is not a photo is refused, whatever it is called', async () => {
  const jpeg = await plainPicture(800, 800).jpeg().toBuffer();
  const files = {
    text: 'Dear diary',
    empty: '',
    svg: '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><circle r="4"/></svg>',
    pdf: '%PDF-1.4\n%%EOF',
    tiff: await plainPicture().tiff().toBuffer(),
    cutShort: jpeg.subarray(0, jpeg.length / 2),
  };
  for (const [name, bytes] of Object.entries(files)) {
    await assert.rejects(upload(her, bytes), { status: 422, code: 'not_a_photo' }, name);
  }
});

test('15 MB is taken, and anything more is refused', async () => {
  const jpeg = await plainPicture().jpeg().toBuffer();
  const paddedTo = (length) => Buffer.concat([jpeg], length);
  assert.match(await upload(her, paddedTo(BYTES_LIMIT)), /^\/api\/media\//);
  for (const length of [BYTES_LIMIT + 1, BYTES_LIMIT * 2]) {
    await assert.rejects(upload(her, paddedTo(length)), { status: 413, message: /15 MB/ });
  }
});

test('over 60 megapixels is refused from the header, before any decoding', async () => {
  const jpeg = await plainPicture().jpeg().toBuffer();
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(6001, frameHeader + 5);
  jpeg.writeUInt16BE(10_000, frameHeader + 7);
  await assert.rejects(upload(her, jpeg), { status: 413, message: /60 megapixels/ });
});

test('an upload needs a sign-in and one file in the field “file”', async () => {
  await assert.rejects(upload(world.visitor), { status: 401 });
  await assert.rejects(her.post('/media', { file: 'photo' }), { status: 422 });
  const misnamed = new FormData();
  misnamed.append('picture', new Blob(['x']), 'photo.jpg');
  await assert.rejects(her.post('/media', misnamed), { status: 422 });

  const headers = { 'Content-Type': 'multipart/form-data; boundary=cut' };
  const cutOff = '--cut\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab';
  assert.equal((await her.http.post('/media', cutOff, { headers })).status, 400);
});

test('an upload is hers alone until she posts it', async () => {
  const url = await upload(her);
  const other = await world.member();
  assert.equal((await download(other, url)).status, 404);
  assert.equal((await download(world.visitor, url)).status, 401);
  await her.post('/looks', { photoUrls: [url] });
  assert.equal((await download(other, url)).status, 200);
});

test('a cached photo is checked again, and every version goes with its Look', async () => {
  const look = await postLook(her);
  const url = `${look.photoUrls[0]}?w=160`;
  const other = await world.member();
  const { headers } = await download(other, url);
  assert.equal(headers['cache-control'], 'private, no-cache');
  const revalidate = () => download(other, url, { 'If-None-Match': headers.etag });
  assert.equal((await revalidate()).status, 304);
  await her.put(`/blocks/${other.id}`);
  assert.equal((await revalidate()).status, 404);

  await her.delete(`/looks/${look.id}`);
  assert.equal((await download(her, url)).status, 404);
});
