import { gzipSync } from 'node:zlib';
import * as values from './badValues.js';
import { MULTIPART, multipart } from './support/send.js';

/*
 * A case spoils one part of a valid request. `spoil(request)` returns the parts to replace, and
 * `statuses` lists those that it may get; without it, any clean reply will do.
 */

const ANY_CHARACTER = /^(password|currentPassword|newPassword)$/;

const shown = (value) => JSON.stringify(value)?.slice(0, 40);

const typeOf = (value) => (Array.isArray(value) ? 'array' : typeof value);

function* fieldsIn(value, parentPath = []) {
  if (typeof value !== 'object') return;
  for (const [key, child] of Object.entries(value)) {
    yield [[...parentPath, key], child];
    yield* fieldsIn(child, [...parentPath, key]);
  }
}

function replaced(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  copy[key] = replaced(whole[key], rest, value);
  return copy;
}

/** Text that is never stored as it is, so that no character is wrong in it. */
function takesAnyText(route, field) {
  // A closet's unknown ids are ignored.
  return ANY_CHARACTER.test(field) || (route.path.startsWith('/closet') && /^itemIds/.test(field));
}

function* bodyCases(route, body) {
  for (const [path, valid] of [[[], body], ...fieldsIn(body)]) {
    const field = path.join('.');
    const setTo = (value, statuses) => ({
      label: `body ${field} = ${shown(value)}`,
      spoil: (request) => ({ body: replaced(request.body, path, value) }),
      statuses,
    });
    const refusals = path.length > 0 ? [422] : [400, 422];
    for (const value of values.WRONG_VALUES[typeOf(valid)]) {
      const mayPass = typeof value === typeof valid && takesAnyText(route, field);
      yield setTo(value, mayPass ? undefined : refusals);
    }
    for (const value of values.ODD_VALUES[typeOf(valid)]) yield setTo(value);
    for (const value of values.seededValues(route.name + field, 2)) yield setTo(value);
  }
}

function* envelopeCases() {
  const json = ({ body }) => JSON.stringify(body);
  const withHeaders = (headers) => ({
    label: JSON.stringify(headers),
    spoil: () => ({ headers }),
    statuses: [400],
  });
  const padded = (request) => json(request) + ' '.repeat(200_000);

  for (const rawBody of values.WRONG_JSON) {
    yield { label: `body ${shown(`${rawBody}`)}`, spoil: () => ({ rawBody }), statuses: [400] };
  }
  yield withHeaders({ 'Content-Type': 'text/plain' });
  yield withHeaders({ 'Content-Type': 'text/plain', 'Transfer-Encoding': 'chunked' });
  yield withHeaders({ 'Content-Type': ';;=' });
  yield withHeaders({ 'Content-Type': 'application/json; charset=utf-99' });
  yield withHeaders({ 'Content-Encoding': 'gzip' });
  yield withHeaders({ 'Content-Encoding': 'br' });
  yield withHeaders({ 'Content-Encoding': 'constructor' });
  yield {
    label: 'an oversize body',
    spoil: (request) => ({ rawBody: padded(request) }),
    statuses: [413],
  };
  yield {
    label: 'a body that is oversize once unpacked',
    spoil: (request) => ({
      rawBody: gzipSync(padded(request)),
      headers: { 'Content-Encoding': 'gzip' },
    }),
    statuses: [413],
  };
}

function* queryCases(route, query) {
  for (const name of Object.keys(query)) {
    const asRaw = (rawQuery, statuses) => ({
      label: `query ${rawQuery.slice(0, 60)}`,
      spoil: ({ query: { [name]: _valid, ...others } }) => ({ query: others, rawQuery }),
      statuses,
    });
    const valid = encodeURIComponent(query[name]);
    const [seeded] = values.seededValues(route.name + name, 1);

    for (const value of values.WRONG_IN_QUERY) yield asRaw(`${name}=${value}`, [422]);
    yield asRaw(`${name}=${valid}&${name}=${valid}`, [422]);
    for (const value of values.ODD_IN_QUERY) yield asRaw(`${name}=${value}`);
    yield asRaw(`${name}=${encodeURIComponent(JSON.stringify(seeded))}`);
    yield asRaw(`${name}[toString]=1&${name}[]=${valid}`);
  }
}

function* pathCases(params) {
  for (const name of Object.keys(params)) {
    const setTo = (value, statuses) => ({
      label: `path ${name} = ${value}`,
      spoil: (request) => ({ params: { ...request.params, [name]: value } }),
      statuses,
    });
    for (const value of values.WRONG_IDS) yield setTo(value, [400, 404]);
    for (const value of values.UNKNOWN_IDS) yield setTo(value);
  }
}

function* uploadCases(photo) {
  const upload = (label, rawBody, statuses, type = MULTIPART) => ({
    label,
    spoil: () => ({ rawBody, headers: { 'Content-Type': type } }),
    statuses,
  });
  const whole = multipart('file', photo);

  yield upload('an empty file', multipart('file', ''), [422]);
  yield upload('text as the file', multipart('file', 'Not a photo'), [422]);
  yield upload('half a photo', multipart('file', photo.subarray(0, photo.length / 2)), [422]);
  yield upload('a drawing', multipart('file', '<svg width="9" height="9"/>'), [422]);
  yield upload('an oversize file', multipart('file', Buffer.alloc(16 * 1024 * 1024)), [413]);
  for (const field of ['photo', '__proto__', '', 'a[999999999]']) {
    yield upload(`the field “${field}”`, multipart(field, photo), [400, 422]);
  }
  yield upload('a form that is cut short', whole.subarray(0, -30), [400]);
  yield upload('no boundary', whole, [400], 'multipart/form-data');
  yield upload('another boundary', whole, [400], 'multipart/form-data; boundary=other');
  yield upload('a bare photo', photo, [422], 'image/jpeg');
  yield upload('a NUL in its name', multipart('file', photo, '../\0.jpg'));
}

function* headerCases(route, request) {
  const tooLong = { 'Idempotency-Key': 'k'.repeat(5000) };
  yield { label: 'a long Idempotency-Key', spoil: () => ({ headers: tooLong }) };
  yield {
    label: 'odd headers, and parameters that no route takes',
    spoil: () => ({
      rawQuery: '__proto__[role]=ops&constructor=1&%00=%00&%',
      headers: {
        'Idempotency-Key': `'"\\\t%00ÿ ${route.name}`,
        Accept: ';q=,,*',
        'Accept-Encoding': 'identity;q=x,;;',
        Range: 'bytes=9-1',
        'If-None-Match': '"',
        'X-Forwarded-For': '::::,unknown',
        Origin: 'null',
      },
    }),
  };
  if (!request.by) return;
  for (const Authorization of values.WRONG_AUTHORIZATIONS) {
    const label = `Authorization: ${Authorization.slice(0, 20)}`;
    yield { label, spoil: () => ({ headers: { Authorization } }), statuses: [401] };
  }
}

/** Every way in which the tests spoil this valid request. */
export function* casesFor(route, request) {
  const { params = {}, query = {}, body, file } = request;
  yield* pathCases(params);
  yield* queryCases(route, query);
  if (body) yield* [...envelopeCases(), ...bodyCases(route, body)];
  if (file) yield* uploadCases(file);
  yield* headerCases(route, request);
}
