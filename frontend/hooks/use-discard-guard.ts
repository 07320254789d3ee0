import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { warnBeforeClosing } from '@/services/leave-warning';
import { askToConfirm } from '@/stores/overlays';
import { useGo } from './use-go';

/** Asks before a screen with unsaved changes is left. Call `allowLeaving` once they are saved, before navigating. */
export function useDiscardGuard(hasChanges: boolean): { allowLeaving(): void } {
  const go = useGo();
  const allowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const leave =
      allowed.current ||
      (await askToConfirm({
        title: 'Discard changes?',
        message: "What you changed here hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        danger: true,
      }));
    if (leave) go.dispatch(data.action);
  });
  useEffect(() => (hasChanges ? warnBeforeClosing() : undefined), [hasChanges]);

  return {
    allowLeaving() {
      allowed.current = true;
    },
  };
}
