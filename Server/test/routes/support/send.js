import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

const BOUNDARY = 'sample-boundary';

export const MULTIPART = `multipart/form-data; boundary=${BOUNDARY}`;

export function multipart(field, bytes, filename = 'photo.jpg') {
  const disposition = `Content-Disposition: form-data; name="${field}"; filename="${filename}"`;
  const parts = [`--${BOUNDARY}\r\n${disposition}\r\n\r\n`, bytes, `\r\n--${BOUNDARY}--\r\n`];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

function contentOf({ body, file }) {
  if (file) return { type: MULTIPART, bytes: multipart('file', file) };
  if (body === undefined) return {};
  return { type: 'application/json', bytes: JSON.stringify(body) };
}

/**
 * Sends exactly what it is given, where a friendlier client would repair it.
 * @param request `by` (who sends it), `params`, `query`, `body` or `file`, and `headers`;
 *   `rawQuery` is added to the query as it is, and `rawBody` takes the body's place
 */
export async function send({ url }, route, request) {
  const { by, params, query, rawQuery, rawBody } = request;
  const path = route.path.replace(/:(\w+)/g, (_match, name) => params[name]);
  const search = [new URLSearchParams(query).toString(), rawQuery].filter(Boolean).join('&');
  const { type, bytes } = contentOf(request);
  const content = rawBody ?? bytes ?? '';
  const isChunked = request.headers?.['Transfer-Encoding'];
  const headers = Object.entries({
    Authorization: by?.token && `Bearer ${by.token}`,
    'Content-Type': type,
    'Content-Length': isChunked ? undefined : Buffer.byteLength(content),
    ...request.headers,
  }).filter(([, value]) => value !== undefined);

  const outgoing = http.request(url, {
    method: route.method,
    path: `/api${path}${search && `?${search}`}`,
    headers: Object.fromEntries(headers),
  });
  const [response] = await once(outgoing.end(Buffer.from(content)), 'response');
  const replyType = response.headers['content-type']?.split(';')[0];
  const replyText = await text(response);
  const body = replyType === 'application/json' ? JSON.parse(replyText) : undefined;
  return { status: response.statusCode, type: replyType, text: replyText, body };
}
