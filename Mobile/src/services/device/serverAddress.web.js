export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL || window.location.origin).replace(
  /\/+$/,
  '',
);

export const IS_SERVER_USABLE = true;
