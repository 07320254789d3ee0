import { z } from 'zod';
import type { RouteTable } from './route.ts';

export const badges = z.object({ notifications: z.number(), messages: z.number(), reports: z.number() });
export type Badges = z.infer<typeof badges>;

export const systemRoutes = {
  'GET /health': {
    summary: 'Answers once the server can serve',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  'GET /me/badges': {
    summary: 'Unread notifications and messages, and open reports for a moderator',
    access: 'student',
    response: badges,
  },
} as const satisfies RouteTable;
