import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

/** Whether a session may exist that this app cannot see. */
export const USES_COOKIE = false;

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY);
}

export function writeToken(token: string | null): Promise<void> {
  return token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY);
}
