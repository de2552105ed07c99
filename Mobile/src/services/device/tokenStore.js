import * as SecureStore from 'expo-secure-store';

const KEY = 'sessionToken';

export const tokenStore = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (token) => SecureStore.setItemAsync(KEY, token),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
