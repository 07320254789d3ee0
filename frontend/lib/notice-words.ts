import type { Notice } from '@student-social/contract/notifications';
import { counted } from './format';

export const NOTICE_VERBS: Record<Notice['kind'], string> = {
  comment: 'commented on your post',
  reaction: 'reacted to your post',
  thread: 'also commented on a post that you commented on',
  event_cancelled: 'cancelled an event that you answered',
};

/** "Ndapewa", "Ndapewa and Johannes", "Ndapewa, Johannes and 3 others". */
export function actorNames({ actors, actorCount }: Pick<Notice, 'actors' | 'actorCount'>): string {
  const names = actors.map(({ displayName }) => displayName);
  const others = actorCount - names.length;
  return others > 0 ? `${names.join(', ')} and ${counted(others, 'other')}` : names.join(' and ');
}
