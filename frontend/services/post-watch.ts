import type { ServerEvents } from '@student-social/contract/socket';
import { queryClient, queryKeyOf } from './query-client';
import { socket } from './socket';

/** Changes that come this close together cost one read. */
const BURST_MS = 250;

export const postKey = (id: string): readonly unknown[] => queryKeyOf('GET /posts/:id', { params: { id } });
const commentsKey = (id: string): readonly unknown[] => queryKeyOf('GET /posts/:id/comments', { params: { id } });

export async function rereadConversation(id: string, { cancelRefetch = true } = {}): Promise<void> {
  await Promise.all(
    [postKey(id), commentsKey(id)].map((queryKey) => queryClient.invalidateQueries({ queryKey }, { cancelRefetch })),
  );
}

/** A socket watches one post. The screen that is leaving may say so after the next one has begun. */
let latestWatch: symbol | undefined;

/** Reads a post and its comments again whenever they change, until the returned function is called. */
export function followPost(id: string): () => void {
  const watch = (latestWatch = Symbol(id));
  let burst: ReturnType<typeof setTimeout> | undefined;
  let commentsChanged = false;

  const onChanged: ServerEvents['post:changed'] = (signal) => {
    if (signal.id !== id) return;
    commentsChanged ||= !signal.onlyReactions;
    burst ??= setTimeout(() => {
      void (commentsChanged ? rereadConversation(id) : queryClient.invalidateQueries({ queryKey: postKey(id) }));
      burst = undefined;
      commentsChanged = false;
    }, BURST_MS);
  };
  const catchUp = (): void => void socket.emit('post:watch', { id }, () => onChanged({ id }));

  socket.on('post:changed', onChanged).on('connect', catchUp);
  if (socket.connected) socket.emit('post:watch', { id });
  void rereadConversation(id, { cancelRefetch: false });

  return () => {
    clearTimeout(burst);
    socket.off('post:changed', onChanged).off('connect', catchUp);
    if (socket.connected && latestWatch === watch) socket.emit('post:watch', { id: null });
  };
}
