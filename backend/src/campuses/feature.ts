import { eq } from 'drizzle-orm';
import { campuses } from '../db/schema/index.ts';
import type { Feature } from '../feature.ts';

export const campusesFeature: Feature = {
  routes(route, { db }) {
    route('GET /campuses', async () => ({
      items: await db
        .select()
        .from(campuses)
        .orderBy(eq(campuses.id, 'other'), campuses.institutionShort, campuses.name),
      nextCursor: null,
    }));
  },
};
