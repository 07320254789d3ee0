import type { ServerEvents } from '@student-social/contract/socket';
import { useEffect, useEffectEvent } from 'react';
import { socket } from '@/services/socket';

type Events = ServerEvents & { connect: () => void };

/** Listens while the component is mounted. `connect` fires on every reconnect: the time to catch up. */
export function useSocketEvent<Name extends keyof Events>(name: Name, listener: Events[Name]): void {
  const onEvent = useEffectEvent(listener as (payload: unknown) => void);
  useEffect(() => {
    const handle = (payload?: unknown): void => onEvent(payload);
    socket.on(name as 'connect', handle);
    return () => void socket.off(name as 'connect', handle);
  }, [name]);
}
