import { useSyncExternalStore } from 'react';
import { age } from '@/lib/format';

const MINUTE = 60_000;

function everyMinute(look: () => void): () => void {
  const timer = setInterval(look, MINUTE);
  return () => clearInterval(timer);
}

/** "now", "5 min" and so on, kept true while it is on screen. */
export function useAge(time: string): string {
  return useSyncExternalStore(everyMinute, () => age(time));
}
