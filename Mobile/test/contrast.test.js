import { DARK, LIGHT } from '../src/theme/colors';

const GROUNDS_OF_TONE = {
  text: ['page', 'card', 'quiet', 'panel', 'infoFill'],
  secondary: ['page', 'card', 'quiet'],
  accent: ['page', 'card', 'infoFill', 'warningFill', 'dangerFill'],
  onAccent: ['accent'],
  onHeader: ['header'],
  onInverse: ['inverse'],
  inverseAccent: ['inverse'],
  onBadge: ['badge'],
  success: ['card', 'successFill'],
  warning: ['warningFill'],
  danger: ['page', 'card', 'panel', 'dangerFill'],
  info: ['card', 'infoFill'],
};

// As WCAG 2 defines relative luminance.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const luminances = [first, second].map((color) => luminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])(
  'text in the %s theme has a contrast of 4.5 on each ground that it is set on',
  (_name, colors) => {
    const tooFaint = Object.entries(GROUNDS_OF_TONE).flatMap(([tone, grounds]) =>
      grounds
        .filter((ground) => contrast(colors[tone], colors[ground]) < 4.5)
        .map((ground) => `${tone} on ${ground}`),
    );
    expect(tooFaint).toEqual([]);
  },
);
