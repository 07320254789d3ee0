import { useAge } from '@/hooks/use-age';

/** "now", "5 min" and so on, inside a `Text`. It stays true while it is on screen. */
export function Age({ time }: { time: string }): string {
  return useAge(time);
}
