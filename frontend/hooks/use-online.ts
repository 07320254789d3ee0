import { isOnline, useConnectionStore } from '@/stores/connection';

/** False with no network, and also while the server is slow or unreachable. */
export function useOnline(): boolean {
  return useConnectionStore(isOnline);
}
