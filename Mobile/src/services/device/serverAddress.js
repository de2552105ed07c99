import Constants from 'expo-constants';

// In development, the server is on the computer that served the bundle.
function developmentServer() {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 3001}`;
}

export const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? developmentServer();
