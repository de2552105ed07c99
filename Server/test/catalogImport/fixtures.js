import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { plainPicture } from '../../../testing/photos.js';

const ROW = {
  'Style code': 'A-1',
  Brand: 'Maison Éloise',
  Name: 'Wrap Dress',
  Category: 'dress',
  Colors: 'navy|cream',
  Occasions: 'work',
  'Style tags': 'classic|minimal',
  'Retail price': '1250.00',
  'Member price': '199.99',
  Status: 'live',
  Size: 'M',
  Stock: '3',
  Photos: '',
};

/** A catalog file's text. Each row gives only the cells that matter to its test. */
export function csvOf(rows, delimiter = ',') {
  const lines = [Object.keys(ROW), ...rows.map((row) => Object.values({ ...ROW, ...row }))];
  return lines.map((cells) => `${cells.join(delimiter)}\n`).join('');
}

export function plainPhoto(background) {
  return plainPicture(30, 40, background).png().toBuffer();
}

/** A temporary folder. `write` returns the path of the file that it makes there. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'clothing-rental-'));
  return {
    path: folder,
    write(name, contents) {
      const file = path.join(folder, name);
      mkdirSync(path.dirname(file), { recursive: true });
      writeFileSync(file, contents);
      return file;
    },
    remove: () => rmSync(folder, { recursive: true }),
  };
}
