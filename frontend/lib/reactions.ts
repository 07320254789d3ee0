import { REACTION_TYPES, type ReactionType } from '@student-social/contract/enums';
import type { Post } from '@student-social/contract/posts';

export const REACTION_EMOJI: Record<ReactionType, string> = {
  like: '👍',
  love: '❤️',
  laugh: '😂',
  wow: '😮',
  sad: '😢',
};

/** What answering a post changes on it. */
export type Tally = Pick<Post, 'myReaction' | 'reactionCounts' | 'commentCount' | 'campusReach'>;

export function tallyOf({ myReaction, reactionCounts, commentCount, campusReach }: Tally): Tally {
  return { myReaction, reactionCounts, commentCount, campusReach };
}

/** The types that someone chose, most chosen first. */
export function chosenTypes(counts: Tally['reactionCounts']): { type: ReactionType; count: number }[] {
  return REACTION_TYPES.map((type) => ({ type, count: counts[type] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}

/** The tally as it will be once the student's reaction is `type`. Only the server knows whether their campus is a new one. */
export function withReaction(tally: Tally, type: ReactionType | null): Tally {
  const { myReaction, commentCount } = tally;
  const counts = { ...tally.reactionCounts };
  if (myReaction) counts[myReaction] = (counts[myReaction] ?? 1) - 1;
  if (type) counts[type] = (counts[type] ?? 0) + 1;

  const answers = chosenTypes(counts).reduce((sum, { count }) => sum + count, commentCount);
  const campusReach = Math.min(answers, Math.max(1, tally.campusReach));
  return { myReaction: type, reactionCounts: counts, commentCount, campusReach };
}
