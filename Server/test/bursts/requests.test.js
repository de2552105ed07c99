import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import bcrypt from 'bcrypt';
import sharp from 'sharp';
import { samplePhoto, upload } from '../../../testing/photos.js';
import { PASSWORD } from '../../../testing/world.js';
import { UPLOAD_LIMITS, uploadsUnderWay } from '../../middleware/uploads.js';
import { queueUpload } from '../../services/threadPool.js';
import { startQuietWorld, until } from '../community/support.js';

const world = await startQuietWorld();
const photo = await samplePhoto();

const FORM = Buffer.concat([
  Buffer.from('--cut\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'),
  photo,
  Buffer.from('\r\n--cut--\r\n'),
]);
const HALF = Math.floor(FORM.length / 2);

const newMember = () => world.member({ plan: null });
const untilUnderWay = (count) => until(() => uploadsUnderWay.size === count);

const untilReceived = (count) =>
  until(() => [...uploadsUnderWay].filter((request) => request.readableEnded).length === count);

/** Sends half of a photo. `finish` sends the rest. */
function beginUpload(t, { token }) {
  const request = http.request(`${world.url}/api/media`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=cut',
      'content-length': FORM.length,
    },
  });
  request.write(FORM.subarray(0, HALF));
  t.after(() => request.destroy());
  return {
    reply: once(request, 'response').then(
      ([response]) => response,
      (error) => error,
    ),
    finish: () => request.end(FORM.subarray(HALF)),
    leave: () => request.destroy(),
  };
}

/** Occupies the decoder, as a large photo does. Resolves to a function that frees it. */
function holdDecoder() {
  return new Promise((reportHeld) => queueUpload(() => new Promise(reportHeld)));
}

function setLimits(t, limits) {
  const usual = { ...UPLOAD_LIMITS };
  Object.assign(UPLOAD_LIMITS, limits);
  t.after(() => Object.assign(UPLOAD_LIMITS, usual));
}

async function assertRefusedUnread({ reply }) {
  const { statusCode, headers } = await reply;
  assert.deepEqual([statusCode, headers['retry-after']], [503, '2']);
}

test('signing in and up at once hashes two passwords at a time, and serves everyone', async (t) => {
  const { email } = await newMember();
  const counts = { running: 0, most: 0 };
  for (const name of ['hash', 'compare']) {
    const real = bcrypt[name];
    t.mock.method(bcrypt, name, async (...input) => {
      counts.running += 1;
      counts.most = Math.max(counts.most, counts.running);
      await until(() => counts.most > 1);
      return real(...input).finally(() => (counts.running -= 1));
    });
  }
  const signIn = () => world.visitor.post('/auth/login', { email, password: PASSWORD });
  await Promise.all(Array.from({ length: 10 }, () => [signIn(), newMember()]).flat());
  assert.equal(counts.most, 2);
});

test('one member’s stalled uploads hold up nobody else, and can still finish', async (t) => {
  const [slow, other] = [await newMember(), await newMember()];
  const stalled = Array.from({ length: UPLOAD_LIMITS.perMember }, () => beginUpload(t, slow));
  await untilUnderWay(stalled.length);
  await assertRefusedUnread(beginUpload(t, slow));
  assert.match(await upload(other, photo), /^\/api\/media\//);

  stalled.forEach(({ finish }) => finish());
  for (const { reply } of stalled) assert.equal((await reply).statusCode, 201);
});

test('a full server refuses an upload unread, and has room once a sender leaves', async (t) => {
  setLimits(t, { inAll: 1 });
  const [first, second] = [await newMember(), await newMember()];
  const { leave } = beginUpload(t, first);
  await untilUnderWay(1);
  await assertRefusedUnread(beginUpload(t, second));
  await assert.rejects(upload(second, Buffer.alloc(10_000_000)), { status: 503, code: 'busy' });

  leave();
  await untilUnderWay(0);
  assert.match(await upload(second, photo), /^\/api\/media\//);
});

test('a sender who falls silent is cut off, but not one who waits for the server', async (t) => {
  const member = await newMember();
  const freeDecoder = await holdDecoder();
  const waiting = beginUpload(t, member);
  waiting.finish();
  await untilReceived(1);
  await until(() => [...uploadsUnderWay][0].socket.timeout === 0);

  setLimits(t, { silentMs: 50 });
  assert.equal((await beginUpload(t, member).reply).code, 'ECONNRESET');
  await untilUnderWay(1);
  freeDecoder();
  assert.equal((await waiting.reply).statusCode, 201);
});

test('a sender who leaves before being admitted keeps no place', async (t) => {
  const member = await newMember();
  const logged = t.mock.method(world.context.log, 'error');
  for (let tries = 0; tries < 2 * UPLOAD_LIMITS.perMember; tries += 1) {
    const headers = {
      authorization: `Bearer ${member.token}`,
      'content-type': 'multipart/form-data; boundary=cut',
    };
    const request = http.request(`${world.url}/api/media`, { method: 'POST', headers });
    request.write(FORM.subarray(0, HALF), () => request.destroy());
    await once(request, 'error');
  }
  await member.get('/members/me');
  await untilUnderWay(0);
  assert.match(await upload(member, photo), /^\/api\/media\//);
  assert.equal(logged.mock.callCount(), 0);
});

test('while photos wait to be decoded, thumbnails pass, and a leaver’s is dropped', async (t) => {
  const [staying, leaving] = [await newMember(), await newMember()];
  const earlierUrl = await upload(staying, photo);
  const freeDecoder = await holdDecoder();
  const decodes = t.mock.method(sharp.prototype, 'metadata');
  const [left, stayed] = [beginUpload(t, leaving), beginUpload(t, staying)];
  [left, stayed].forEach(({ finish }) => finish());
  await untilReceived(2);
  left.leave();
  await until(() => [...uploadsUnderWay].some((request) => request.res.closed));

  const thumbnail = await staying.http.get(`${earlierUrl.replace('/api', '')}?w=160`);
  assert.deepEqual([thumbnail.status, thumbnail.headers['content-type']], [200, 'image/webp']);
  assert.equal(decodes.mock.callCount(), 0);

  freeDecoder();
  assert.equal((await stayed.reply).statusCode, 201);
  await untilUnderWay(0);
  assert.equal(decodes.mock.callCount(), 1);
});

test('a large file, which another process decodes, gets the answers that a small one does', async () => {
  const member = await newMember();
  const large = (bytes) => Buffer.concat([bytes], 3_000_000);
  const url = await upload(member, large(photo));
  const { data } = await member.http.get(url, { baseURL: world.url, responseType: 'arraybuffer' });
  assert.equal((await sharp(data).metadata()).width, 300);
  await assert.rejects(upload(member, large(Buffer.from('Dear diary'))), {
    status: 422,
    code: 'not_a_photo',
    fields: { file: 'That file is not a JPEG, PNG or WebP photo.' },
  });
});

test('a photo that is decoded whole is refused from its header above 180 MB', async () => {
  const member = await newMember();

  // Only the header grows, so a photo that is admitted then fails to decode, with a 422.
  async function jpegOf(height, chromaSubsampling) {
    const jpeg = await sharp(photo).jpeg({ progressive: true, chromaSubsampling }).toBuffer();
    const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc2]));
    jpeg.writeUInt16BE(height, frameHeader + 5);
    jpeg.writeUInt16BE(10_000, frameHeader + 7);
    return jpeg.subarray(0, jpeg.length / 2);
  }
  async function pngOf(height, progressive) {
    const deep = sharp(photo).ensureAlpha().toColourspace('rgb16');
    const png = await deep.png({ progressive }).toBuffer();
    png.writeUInt32BE(10_000, 16);
    png.writeUInt32BE(height, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
  }

  for (const file of [jpegOf(3001, '4:4:4'), pngOf(2251, true)]) {
    await assert.rejects(upload(member, await file), { status: 413, message: /plain JPEG/ });
  }
  for (const file of [
    jpegOf(3000, '4:4:4'),
    jpegOf(6000, '4:2:0'),
    pngOf(2250, true),
    pngOf(6000, false),
  ]) {
    await assert.rejects(upload(member, await file), { status: 422 });
  }
});
