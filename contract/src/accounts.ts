import { z } from 'zod';
import { timestamp } from './common.ts';
import { USER_STATUSES } from './enums.ts';
import type { RouteTable } from './route.ts';

/** The signed-in account. Its profile fields are null until Profile setup is done. */
export const me = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(['student', 'moderator']),
  status: z.enum(USER_STATUSES),
  hasPassword: z.boolean(),
  hasProfile: z.boolean(),
  verified: z.boolean(),
  handle: z.string().nullable(),
  displayName: z.string().nullable(),
  campusId: z.string().nullable(),
  studyField: z.string().nullable(),
  year: z.number().nullable(),
  bio: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  createdAt: timestamp,
});
export type Me = z.infer<typeof me>;

export const accountRoutes = {
  'GET /me': { summary: 'The signed-in account', access: 'account', response: me },
  'POST /auth/sign-out': { summary: 'End this session', access: 'account' },
} as const satisfies RouteTable;
