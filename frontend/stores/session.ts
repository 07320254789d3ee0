import type { Me } from '@student-social/contract/accounts';
import { create } from 'zustand';

interface SessionState {
  /** False until the stored session has been read. */
  ready: boolean;
  me: Me | null;
  /** Only on phones. On the web the browser holds it in a cookie. */
  token: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ ready: false, me: null, token: null }));
