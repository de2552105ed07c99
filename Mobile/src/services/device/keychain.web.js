import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain.
export const keychain = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
};
