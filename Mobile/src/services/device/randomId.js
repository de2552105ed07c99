import { getRandomValues } from 'expo-crypto';

// Not randomUUID, which a browser withholds from a page served over plain HTTP.
export function randomId() {
  const bytes = getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
