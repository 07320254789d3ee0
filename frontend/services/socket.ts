import type { ClientEvents, ServerEvents } from '@student-social/contract/socket';
import { io, type Socket } from 'socket.io-client';
import { isOnline, useConnectionStore } from '@/stores/connection';
import { useSessionStore } from '@/stores/session';
import { SERVER_URL } from './server-address';
import { syncSession } from './session';

const REFUSED_RETRY_MS = 5000;

export const socket: Socket<ServerEvents, ClientEvents> = io(SERVER_URL, {
  autoConnect: false,
  transports: ['websocket'],
  auth: (send) => send({ token: useSessionStore.getState().token ?? undefined }),
});

let connectedAs: string | undefined;

function followSession(): void {
  const { me } = useSessionStore.getState();
  const wanted = me?.hasProfile && isOnline(useConnectionStore.getState()) ? me.id : undefined;
  if (wanted !== connectedAs) {
    socket.disconnect();
    // What one account emitted must never go out on the next one's connection.
    socket.sendBuffer = [];
  }
  connectedAs = wanted;
  if (wanted && !socket.active) socket.connect();
}

/** Gives up on a connection that has gone silent, and makes a new one. */
export function reopenSocket(): void {
  socket.disconnect();
  followSession();
}

/** The server closed or refused the socket, so the session may be over. */
function checkSession(): void {
  if (socket.active) return;
  void syncSession();
  setTimeout(followSession, REFUSED_RETRY_MS);
}

/** Keeps the socket open while a student is signed in and online. */
export function keepSocketConnected(): void {
  useSessionStore.subscribe(({ me }, before) => {
    if (me?.id !== before.me?.id || me?.hasProfile !== before.me?.hasProfile) followSession();
  });
  useConnectionStore.subscribe(followSession);
  socket.on('connect_error', checkSession);
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && checkSession());
}
