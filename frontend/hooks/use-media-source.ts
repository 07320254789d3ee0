import { useMemo } from 'react';
import { mediaUrl } from '@/services/media-address';
import { useSessionStore } from '@/stores/session';

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Kept stable, because expo-image fetches again whenever a source with headers is a new object. */
export function useMediaSource(path: string): MediaSource {
  const token = useSessionStore((state) => state.token);
  return useMemo(
    () => ({ uri: mediaUrl(path), ...(token && { headers: { authorization: `Bearer ${token}` } }) }),
    [path, token],
  );
}
