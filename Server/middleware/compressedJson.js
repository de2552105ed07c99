import { constants, gzipSync } from 'node:zlib';

const WORTH_COMPRESSING_BYTES = 1024;

/**
 * Takes the place of Express's `response.json`. For a page of JSON, setting up a compression
 * stream costs more than compressing, so this does it in one call.
 */
export function compressedJson(value) {
  let body = Buffer.from(JSON.stringify(value));
  this.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (body.length >= WORTH_COMPRESSING_BYTES) {
    this.vary('Accept-Encoding');
    if (this.req.acceptsEncodings('gzip')) {
      this.setHeader('Content-Encoding', 'gzip');
      body = gzipSync(body, { level: constants.Z_BEST_SPEED });
    }
  }
  return this.send(body);
}
