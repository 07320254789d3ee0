import { API_PREFIX } from '@student-social/contract/session';
import { SERVER_URL } from './server-address';

/** Takes a MediaRef's path, or an `avatarUrl`. */
export function mediaUrl(path: string): string {
  return SERVER_URL + (path.startsWith('/') ? path : `${API_PREFIX}/media/${path}`);
}
