import type { Badges } from './system.ts';

export interface ServerEvents {
  /** One of the counts in `GET /me/badges` changed. */
  'badges:changed': (badge: keyof Badges) => void;
  /** Someone posted whom this student may see. */
  'post:new': (signal: { id: string; authorId: string; campusId: string }) => void;
  /** A post's comments or reactions changed. Sent to sockets that watch it. */
  'post:changed': (signal: { id: string }) => void;
}

export interface ClientEvents {
  /** Follow one post's conversation, or none. */
  'post:watch': (payload: { id: string | null }) => void;
}
