import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { accountStorage, onAccountChange } from '@/services/account-storage';
import { onOtherTabChange } from '@/services/other-tabs';
import { showToast } from './overlays';

const storage = {
  ...accountStorage,
  // Android cannot read back a value of 2 MB. Starting empty beats a form that waits for its draft for ever.
  getItem: (key: string) => accountStorage.getItem(key).catch(() => null),
  setItem: (key: string, value: string) =>
    accountStorage
      .setItem(key, value)
      .catch(() => showToast('Your device has no room to keep drafts. Free some space before you close the app')),
};

/**
 * A store that is kept on the device for the signed-in account, and emptied at sign-out.
 * Released apps have stored data under `name`: change its shape only with a migration.
 */
export function createAccountStore<State extends object>(
  name: string,
  initial: State,
  { followOtherTabs = false } = {},
): UseBoundStore<StoreApi<State & { restored: boolean }>> {
  const empty = { ...initial, restored: false };
  const store = create<State & { restored: boolean }>()(
    persist(() => empty, {
      name,
      version: 1,
      storage: createJSONStorage(() => storage),
      // Not over the present state, which a late answer to the last student may have written to.
      merge: (stored) => ({ ...initial, ...(stored as State | undefined), restored: true }),
      skipHydration: true,
    }),
  );
  onAccountChange({ open: () => store.persist.rehydrate(), close: () => void store.setState(empty, true) });
  // Without this, a tab's next write replaces what another tab stored.
  if (followOtherTabs) onOtherTabChange([`:${name}`], () => void store.persist.rehydrate());
  return store;
}
