import { useEffect } from 'react';

/** Keyboard shortcuts, by `KeyboardEvent.key`, for as long as the component is mounted. */
export function useKeys(actions: Record<string, () => void>): void {
  useEffect(() => {
    function run(event: KeyboardEvent): void {
      const action = actions[event.key];
      if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      action();
    }
    document.addEventListener('keydown', run);
    return () => document.removeEventListener('keydown', run);
  }, [actions]);
}
