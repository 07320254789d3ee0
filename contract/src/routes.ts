import type { z } from 'zod';
import { accountRoutes } from './accounts.ts';
import { campusRoutes } from './campuses.ts';
import { chatRoutes } from './chats.ts';
import { conversationRoutes } from './conversation.ts';
import { deviceRoutes } from './devices.ts';
import { eventRoutes } from './events.ts';
import { listingRoutes } from './listings.ts';
import { mediaRoutes } from './media.ts';
import { notificationRoutes } from './notifications.ts';
import { postRoutes } from './posts.ts';
import { profileRoutes } from './profiles.ts';
import { safetyRoutes } from './safety.ts';
import { savedRoutes } from './saved.ts';
import { storyRoutes } from './stories.ts';
import { studentRoutes } from './students.ts';
import { systemRoutes } from './system.ts';

/** The whole HTTP API. It gives the server its validation and docs, and the app its types. */
export const routes = {
  ...accountRoutes,
  ...campusRoutes,
  ...chatRoutes,
  ...conversationRoutes,
  ...deviceRoutes,
  ...eventRoutes,
  ...listingRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...postRoutes,
  ...profileRoutes,
  ...safetyRoutes,
  ...savedRoutes,
  ...storyRoutes,
  ...studentRoutes,
  ...systemRoutes,
};

export type Routes = typeof routes;
export type RouteKey = keyof Routes;

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<Key extends RouteKey> = { [P in Extract<keyof Routes[Key], Part>]: z.input<Routes[Key][P]> };

/** The same after validation, as a handler gets it. */
export type ParsedInput<Key extends RouteKey> = { [P in Extract<keyof Routes[Key], Part>]: z.output<Routes[Key][P]> };

export type RouteReply<Key extends RouteKey> = Routes[Key] extends { response: infer Schema } ? z.output<Schema> : void;
