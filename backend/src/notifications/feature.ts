import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import { notifications } from '../db/schema/index.ts';
import type { Feature } from '../feature.ts';
import type { Job } from '../jobs/queue.ts';
import { listNotices } from './list.ts';
import { markRead } from './unread.ts';

const KEPT_DAYS = 90;

export const forgetOldNotifications: Job = {
  name: 'forget-old-notifications',
  cron: '20 3 * * *',
  async run({ db, clock }) {
    await db.delete(notifications).where(lt(notifications.createdAt, subDays(clock.now(), KEPT_DAYS)));
  },
};

export const notificationsFeature: Feature = {
  routes(route, ctx) {
    route('GET /me/notifications', ({ viewer, query }) => listNotices(ctx, viewer.id, query));
    route('POST /me/notifications/read', ({ viewer, body }) => markRead(ctx, viewer.id, body));
  },
  jobs: [forgetOldNotifications],
};
