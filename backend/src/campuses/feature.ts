import { eq } from 'drizzle-orm';
import { campuses } from '../db/schema/index.ts';
import type { Feature } from '../feature.ts';
import { weeklyCounts } from './weekly-counts.ts';

export const campusesFeature: Feature = {
  routes(route, ctx) {
    route('GET /campuses', async () => ({
      items: await ctx.db
        .select()
        .from(campuses)
        .orderBy(eq(campuses.id, 'other'), campuses.institutionShort, campuses.name),
      nextCursor: null,
    }));
    route('GET /campuses/activity', async ({ viewer }) => ({ postsThisWeek: await weeklyCounts(ctx, viewer) }));
  },
};
