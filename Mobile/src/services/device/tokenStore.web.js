import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'sessionToken';

// A browser has no keychain.
export const tokenStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
};
