import type { Queryable } from '../db/database.ts';
import { campuses, installation } from '../db/schema/index.ts';
import startingCampuses from './starting-campuses.json' with { type: 'json' };

/** Writes the starting campuses into a new database, and returns the installation's id. */
export function installOnce(db: Queryable): Promise<string> {
  return db.transaction(async (tx) => {
    const [existing] = await tx.select().from(installation);
    if (existing) return existing.id;
    await tx.insert(campuses).values(startingCampuses);
    const [created] = await tx.insert(installation).values({}).returning();
    return created!.id;
  });
}
