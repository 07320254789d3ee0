import type { ReactionType } from '@student-social/contract/enums';
import type { Post } from '@student-social/contract/posts';
import { isRemoved } from '@student-social/contract/removed';
import { notifyManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { messageOf } from '@/lib/api-error';
import { tallyOf, withReaction, type Tally } from '@/lib/reactions';
import { patchCached } from '@/services/cache';
import { tapFinger } from '@/services/haptics';
import { callApi } from '@/services/http';
import { showToast } from '@/stores/overlays';

type Choice = ReactionType | null;

/** Choices on their way to the server, by post. They are drawn over the cache, so rolling one back is forgetting it. */
const useUnconfirmed = create<Partial<Record<string, Choice>>>(() => ({}));

async function send(id: string, type: Choice): Promise<void> {
  const params = { id };
  const post = await (type
    ? callApi('PUT /posts/:id/reaction', { params, body: { type } })
    : callApi('DELETE /posts/:id/reaction', { params }));
  if (!isRemoved(post)) patchCached<Post>(id, tallyOf(post));
  // The cache tells its readers a moment later. Until then the choice must stay, or the old reaction would flash.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}

/** One request at a time per post, and then the latest choice if it changed meanwhile. */
async function deliver(id: string): Promise<void> {
  try {
    let sent: Choice | undefined;
    while (sent !== useUnconfirmed.getState()[id]) {
      sent = useUnconfirmed.getState()[id];
      await send(id, sent ?? null);
    }
  } catch (failure) {
    showToast(`Your reaction wasn't saved. ${messageOf(failure)}`);
  }
  useUnconfirmed.setState(({ [id]: _settled, ...others }) => others, true);
}

function choose(id: string, type: Choice): void {
  const idle = useUnconfirmed.getState()[id] === undefined;
  tapFinger();
  useUnconfirmed.setState({ [id]: type });
  if (idle) void deliver(id);
}

interface Reacting {
  tally: Tally;
  /** Null withdraws. */
  react(type: Choice): void;
  /** For the moment that the five reactions open. */
  tapFinger(): void;
}

/** A post's counts, with the student's latest choice in them at once and on every screen. */
export function useReaction(post: Post): Reacting {
  const unconfirmed = useUnconfirmed((choices) => choices[post.id]);
  return {
    tally: unconfirmed === undefined ? post : withReaction(post, unconfirmed),
    react: (type) => choose(post.id, type),
    tapFinger,
  };
}
