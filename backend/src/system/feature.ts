import { countUnreadMessages } from '../chats/unread.ts';
import type { Feature } from '../feature.ts';
import { countUnreadNotifications } from '../notifications/unread.ts';
import { countOpenReports } from '../safety/cases.ts';

export const systemFeature: Feature = {
  routes(route, ctx) {
    route('GET /health', async () => {
      await ctx.db.execute('select 1');
      return { status: 'ok' as const };
    });

    route('GET /me/badges', async ({ viewer }) => {
      const [notifications, messages, reports] = await Promise.all([
        countUnreadNotifications(ctx, viewer.id),
        countUnreadMessages(ctx, viewer.id),
        viewer.isModerator ? countOpenReports(ctx) : 0,
      ]);
      return { notifications, messages, reports };
    });
  },
};
