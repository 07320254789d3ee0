import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydrateOptions, QueryCacheNotifyEvent } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { fitCache } from '@/lib/fit-cache';
import { accountStorage, onAccountChange } from './account-storage';
import { CACHE_LIFETIME, queryClient } from './query-client';

/** Raise this when a reply changes shape: a stored cache of another version is dropped. */
const CACHE_VERSION = '1';

/** Storing blocks the screen for a moment, so it follows a tap's response, and takes a burst of changes at once. */
const STORE_AFTER_MS = 200;

const dehydrateOptions: DehydrateOptions = {
  shouldDehydrateQuery: ({ state }) => state.data !== undefined,
  shouldDehydrateMutation: () => false,
};

function changesData(event: QueryCacheNotifyEvent): boolean {
  return event.type === 'removed' || (event.type === 'updated' && ['success', 'setState'].includes(event.action.type));
}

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
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
        if (!changesData(event)) return;
        timer ??= setTimeout(() => {
          timer = undefined;
          void persistQueryClientSave({ ...options, dehydrateOptions });
        }, STORE_AFTER_MS);
      });
      stopStoring = () => {
        open = false;
        unsubscribe();
        clearTimeout(timer);
      };
    },
    close() {
      stopStoring?.();
      queryClient.clear();
    },
  });
}
