import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { fitCache } from '@/lib/fit-cache';
import { accountStorage, onAccountChange } from './account-storage';
import { CACHE_LIFETIME, queryClient } from './query-client';

/** Raise this when a reply changes shape: a stored cache of another version is dropped. */
const CACHE_VERSION = '1';

/** Keeps the query cache on the device for whoever is signed in. */
export function storeCachePerAccount(): void {
  let stopStoring: (() => void) | undefined;

  onAccountChange({
    async open() {
      let open = true;
      // A write still waiting its turn at sign-out must not land in the next account.
      const storage = {
        ...accountStorage,
        setItem: async (key: string, value: string) => open && accountStorage.setItem(key, value),
      };
      const persister = createAsyncStoragePersister({ storage, key: 'query-cache', serialize: fitCache });
      const options = { queryClient, persister, buster: CACHE_VERSION };

      await persistQueryClientRestore({ ...options, maxAge: CACHE_LIFETIME }).catch(() => undefined);
      await queryClient.invalidateQueries({ refetchType: 'none' });
      const unsubscribe = persistQueryClientSubscribe({
        ...options,
        dehydrateOptions: {
          shouldDehydrateQuery: ({ state }) => state.data !== undefined,
          shouldDehydrateMutation: () => false,
        },
      });
      stopStoring = () => {
        open = false;
        unsubscribe();
      };
    },
    close() {
      stopStoring?.();
      queryClient.clear();
    },
  });
}
