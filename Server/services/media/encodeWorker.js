// Started by encodeInChildProcess.js, with the photo's file as its standard input.
import { fstatSync, readSync } from 'node:fs';
import { encodePhoto } from './encode.js';

const bytes = Buffer.alloc(fstatSync(0).size);
readSync(0, bytes, { position: 0 });
const result = await encodePhoto(bytes).then(
  (jpeg) => ({ jpeg }),
  (refusal) => ({ refusal: { ...refusal.toJSON(), status: refusal.status } }),
);
process.send(result, () => process.exit());
