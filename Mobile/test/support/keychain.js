/* Stands in for expo-secure-store. Each test starts with an empty keychain. */

const entries = new Map();

beforeEach(() => entries.clear());

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'this device only';
export const getItemAsync = async (key) => entries.get(key) ?? null;
export const setItemAsync = jest.fn(async (key, value) => entries.set(key, value));
export const deleteItemAsync = async (key) => entries.delete(key);

export const keychainText = () => JSON.stringify([...entries]);
