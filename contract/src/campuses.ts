import { z } from 'zod';
import { pageOf } from './common.ts';
import type { RouteTable } from './route.ts';

export const campus = z.object({
  id: z.string(),
  name: z.string(),
  institution: z.string(),
  institutionShort: z.string(),
  town: z.string(),
  studentDomains: z.array(z.string()),
});
export type Campus = z.infer<typeof campus>;

export const campusRoutes = {
  'GET /campuses': { summary: 'Every campus, in one page', access: 'public', response: pageOf(campus) },
  'GET /campuses/activity': {
    summary: 'Posts of the last seven days, by campus id. Campuses with none are left out',
    access: 'student',
    response: z.object({ postsThisWeek: z.record(z.string(), z.number()) }),
  },
} as const satisfies RouteTable;
