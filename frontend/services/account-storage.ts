import AsyncStorage from '@react-native-async-storage/async-storage';

interface AccountListener {
  open?(accountId: string): unknown;
  /** `erase` is true at sign-out: remove whatever was kept on the device for this account. */
  close?(accountId: string, erase: boolean): unknown;
}

const listeners: AccountListener[] = [];
let currentId: string | null = null;

const prefixOf = (accountId: string): string => `account:${accountId}:`;

/** Device storage that belongs to the signed-in account. With nobody signed in, it holds nothing. */
export const accountStorage = {
  getItem: async (key: string): Promise<string | null> =>
    currentId ? AsyncStorage.getItem(prefixOf(currentId) + key) : null,
  setItem: async (key: string, value: string): Promise<void> => {
    if (currentId) await AsyncStorage.setItem(prefixOf(currentId) + key, value);
  },
  removeItem: async (key: string): Promise<void> => {
    if (currentId) await AsyncStorage.removeItem(prefixOf(currentId) + key);
  },
};

/** For anything that holds an account's data. A listener added late is opened at once. */
export function onAccountChange(listener: AccountListener): void {
  listeners.push(listener);
  if (currentId) void listener.open?.(currentId);
}

export async function openAccount(accountId: string): Promise<void> {
  if (currentId === accountId) return;
  await closeAccount({ erase: true });
  currentId = accountId;
  await Promise.allSettled(listeners.map(async (listener) => listener.open?.(accountId)));
}

export async function closeAccount({ erase }: { erase: boolean }): Promise<void> {
  const accountId = currentId;
  if (!accountId) return;
  currentId = null;
  await Promise.allSettled(listeners.map(async (listener) => listener.close?.(accountId, erase)));
  if (!erase) return;
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefixOf(accountId))));
}
