export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const FLOATING_BUTTON = 52;
export const COLUMN_WIDTH = 560;
export const PHOTO_RATIO = 3 / 4;

export const RADIUS = { control: 8, card: 12, sheet: 20, round: 999 };
