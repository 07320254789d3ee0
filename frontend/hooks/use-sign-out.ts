import { signOut } from '@/services/session';
import { askToConfirm } from '@/stores/overlays';
import { useUnsentCount } from './use-unsent-count';

/** Signs out, online or not, after a warning when that would lose unsent messages. */
export function useSignOut(): () => Promise<void> {
  const unsent = useUnsentCount();
  return async () => {
    const agreed =
      unsent === 0 ||
      (await askToConfirm({
        title: unsent === 1 ? "1 message hasn't been sent" : `${unsent} messages haven't been sent`,
        message: 'Signing out deletes unsent messages and drafts from this device.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        danger: true,
      }));
    if (agreed) await signOut();
  };
}
