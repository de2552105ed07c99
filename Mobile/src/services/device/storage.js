import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  read: async (key) => JSON.parse(await AsyncStorage.getItem(key)),
  write: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  remove: (key) => AsyncStorage.removeItem(key),
};
