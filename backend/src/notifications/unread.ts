import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { notifications } from '../db/schema/index.ts';
import { canSeeStudent } from '../visibility.ts';

export async function countUnreadNotifications({ db }: Context, userId: string): Promise<number> {
  return db.$count(
    notifications,
    and(eq(notifications.userId, userId), isNull(notifications.readAt), canSeeStudent(userId, notifications.actorId)),
  );
}
