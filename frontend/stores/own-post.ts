import type { Post } from '@student-social/contract/posts';
import { create } from 'zustand';

/** The post that the composer made last. Feeds listen, to show it at once. */
export const useOwnPostStore = create<{ post?: Post }>(() => ({}));
