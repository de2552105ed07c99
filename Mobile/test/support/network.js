/*
 * Stands in for the phone's native HTTP module, so that the app's requests pass through React
 * Native's own XMLHttpRequest and FormData on their way to the server.
 */
import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const BOUNDARY = 'sample-boundary';

/** While `isDown`, requests fail. While there is a `hold`, they wait for that promise. */
export const network = { isDown: false, hold: null };

// A reply can come after the file's last test, when there is no app left to hear it.
let isOver = false;
afterAll(() => {
  isOver = true;
});

// Android is given headers as pairs, and iOS as an object.
const asObject = (headers) => (Array.isArray(headers) ? Object.fromEntries(headers) : headers);

function multipart(parts) {
  const chunks = parts.flatMap(({ headers, uri, string }) => [
    `--${BOUNDARY}\r\n`,
    ...Object.entries(asObject(headers)).map(([name, value]) => `${name}: ${value}\r\n`),
    '\r\n',
    string ?? readFileSync(fileURLToPath(uri)),
    '\r\n',
  ]);
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

async function exchange({ method, url, headers, data }) {
  await network.hold;
  if (network.isDown) throw new Error('The network is down');
  const body = data.formData ? multipart(data.formData) : Buffer.from(data.string ?? '');
  const sent = { ...asObject(headers), 'content-length': body.length };
  if (data.formData) {
    // Android keeps a type that the app names, and fails if it is not a multipart one.
    sent['content-type'] = `${sent['content-type'] ?? 'multipart/form-data'}; boundary=${BOUNDARY}`;
  }
  const [response] = await once(request(url, { method, headers: sent }).end(body), 'response');
  return { response, bytes: await buffer(response) };
}

async function send(id, query) {
  const emit = (event, ...details) => isOver || DeviceEventEmitter.emit(event, [id, ...details]);
  try {
    const { response, bytes } = await exchange(query);
    emit('didReceiveNetworkResponse', response.statusCode, response.headers, query.url);
    emit(
      'didReceiveNetworkData',
      bytes.toString(query.responseType === 'text' ? 'utf8' : 'base64'),
    );
    emit('didCompleteNetworkResponse');
  } catch (error) {
    emit('didCompleteNetworkResponse', error.message);
  }
}

let lastId = 0;

NativeModules.Networking.sendRequest = Platform.select({
  android: (method, url, id, headers, data, responseType) =>
    send(id, { method, url, headers, data, responseType }),
  ios(query, onCreated) {
    lastId += 1;
    onCreated(lastId);
    send(lastId, query);
  },
});

globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
