import Constants from 'expo-constants';

// In development, the server is on the computer that served the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0];
const developmentServer = `http://${developmentHost ?? 'localhost'}:${process.env.EXPO_PUBLIC_API_PORT ?? 3001}`;

export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL || developmentServer).replace(
  /\/+$/,
  '',
);

/** A release may not use plain HTTP, and would otherwise seem to be offline for good. */
export const IS_SERVER_USABLE =
  __DEV__ || Boolean(developmentHost) || SERVER_URL.startsWith('https://');
