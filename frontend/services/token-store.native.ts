import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
/** A backup must not carry a session to another iPhone. */
const THIS_PHONE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Whether a session may exist that this app cannot see. */
export const USES_COOKIE = false;

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY);
}

export function writeToken(token: string | null): Promise<void> {
  return token ? SecureStore.setItemAsync(KEY, token, THIS_PHONE_ONLY) : SecureStore.deleteItemAsync(KEY);
}
