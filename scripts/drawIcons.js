// Usage: node scripts/drawIcons.js. Draws the app's icons from Mobile/assets/mark.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { DARK, LIGHT } from '../Mobile/src/theme/colors.js';
import { MOBILE } from './setup.js';

const SIDE = 1024;
const MARK = readFileSync(path.join(MOBILE, 'assets/mark.svg'), 'utf8');

/** `share` is how much of the square the mark takes. Without a `ground`, the rest is clear. */
const ICONS = {
  'assets/icon.png': { share: 0.8, ground: [LIGHT.outline, LIGHT.info] },
  'assets/icon-dark.png': { share: 0.8, ground: [DARK.infoFill, DARK.page], color: DARK.info },
  // Android keeps only the middle 61% of an adaptive icon whatever the launcher's shape.
  'assets/mark.png': { share: 0.54 },
  'assets/ground.png': { share: 0, ground: [LIGHT.outline, LIGHT.info] },
  'assets/favicon.png': { share: 0.96, ground: [LIGHT.accent, LIGHT.info], radius: 200, size: 96 },
  'public/apple-touch-icon.png': { share: 0.8, ground: [LIGHT.outline, LIGHT.info], size: 180 },
};

function groundOf([top, bottom], radius = 0) {
  return `<linearGradient id="ground" x2="0" y2="1">
      <stop stop-color="${top}" /><stop offset="1" stop-color="${bottom}" />
    </linearGradient>
    <rect width="${SIDE}" height="${SIDE}" rx="${radius}" fill="url(#ground)" />`;
}

function svgOf({ share, ground, radius, color = LIGHT.onAccent }) {
  const margin = (SIDE * (1 - share)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
    ${ground ? groundOf(ground, radius) : ''}
    <g color="${color}" transform="translate(${margin} ${margin}) scale(${share})">${MARK}</g>
  </svg>`;
}

for (const [file, icon] of Object.entries(ICONS)) {
  const picture = sharp(Buffer.from(svgOf(icon))).resize(icon.size ?? SIDE);
  // The App Store refuses an icon with an alpha channel.
  if (icon.ground && !icon.radius) picture.removeAlpha();
  await picture.png({ compressionLevel: 9 }).toFile(path.join(MOBILE, file));
}
