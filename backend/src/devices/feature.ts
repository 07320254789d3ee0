import { eq } from 'drizzle-orm';
import { deviceTokens } from '../db/schema/index.ts';
import type { Feature } from '../feature.ts';

export const devicesFeature: Feature = {
  routes(route, { db }) {
    route('POST /me/devices', async ({ viewer, body }) => {
      const device = { ...body, userId: viewer.id, sessionId: viewer.sessionId };
      await db.transaction(async (tx) => {
        // A session is one device, so its new token replaces its old one.
        await tx.delete(deviceTokens).where(eq(deviceTokens.sessionId, viewer.sessionId));
        await tx.insert(deviceTokens).values(device).onConflictDoUpdate({ target: deviceTokens.token, set: device });
      });
      return device;
    });

    route('DELETE /me/devices', async ({ viewer }) => {
      await db.delete(deviceTokens).where(eq(deviceTokens.sessionId, viewer.sessionId));
    });
  },
};
