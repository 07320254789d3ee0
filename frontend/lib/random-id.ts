import { getRandomValues } from 'expo-crypto';

/** For a `clientId` or a local key. Not `randomUUID`, which browsers withhold from pages served over plain http. */
export function randomId(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
