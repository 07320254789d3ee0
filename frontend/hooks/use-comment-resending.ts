import { useEffect, useEffectEvent } from 'react';
import { resendComments } from '@/services/send-comment';
import { socket } from '@/services/socket';
import { showToast } from '@/stores/overlays';
import { useGo } from './use-go';
import { useSocketEvent } from './use-socket-event';

/** Mounted once. It waits for the socket, which proves that the server can be reached. */
export function useCommentResending(): void {
  const go = useGo();
  function resend(): void {
    void resendComments((problem, id) =>
      showToast(problem, { label: 'Open', run: () => go.navigate('PostDetail', { id }) }),
    );
  }
  useSocketEvent('connect', resend);
  const atStart = useEffectEvent(() => socket.connected && resend());
  useEffect(() => void atStart(), []);
}
