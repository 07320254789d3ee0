import { STORY } from '@student-social/contract/limits';
import { useEffect, useEffectEvent, useState } from 'react';

const TICK_MS = 50;
const TICKS = (STORY.imageSeconds * 1000) / TICK_MS;

/** How much of an image's time has passed, from 0 to 1. It counts ticks, so a phone that was asleep skips nothing. */
export function useStoryClock(running: boolean, onEnd: () => void): number {
  const [ticks, setTicks] = useState(0);
  const over = ticks >= TICKS;
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    if (!running || over) return;
    const timer = setInterval(() => setTicks((passed) => passed + 1), TICK_MS);
    return () => clearInterval(timer);
  }, [running, over]);

  useEffect(() => {
    if (over) end();
  }, [over]);
  return Math.min(1, ticks / TICKS);
}
