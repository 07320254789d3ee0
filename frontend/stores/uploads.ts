import { createAccountStore } from './account-store';

interface Uploads {
  /** The path that the server gave each draft file, by key, so that Retry resends only what failed. */
  paths: Record<string, string | undefined>;
  /** The file that the server last turned down, which its preview points out. */
  refusedKey: string | null;
}

export const useUploadStore = createAccountStore<Uploads>('uploads', { paths: {}, refusedKey: null });

export function noteUploaded(key: string, path: string | undefined): void {
  useUploadStore.setState(({ paths }) => ({ paths: { ...paths, [key]: path } }));
}
