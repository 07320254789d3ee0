/**
 * Who may see what. Every query that returns students' content takes its conditions from here,
 * so they apply in SQL, before paging.
 */
import type { ReportTarget } from '@student-social/contract/enums';
import type { Removed } from '@student-social/contract/removed';
import { and, eq, gt, inArray, not, or, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from './db/database.ts';
import {
  blocks,
  chatMembers,
  comments,
  eventResponses,
  events,
  listings,
  messages,
  posts,
  profiles,
  reports,
  savedItems,
  stories,
  uploads,
  users,
} from './db/schema/index.ts';
import type { Account } from './sessions.ts';

/** A student's id, or what stands for it in a prepared query. */
export type ViewerId = string | Placeholder | SQL;

const all = (...conditions: (SQL | undefined)[]): SQL => and(...conditions) as SQL;
const anyOf = (...conditions: (SQL | undefined)[]): SQL => or(...conditions) as SQL;
const existsIn = (table: SQLWrapper, ...conditions: SQL[]): SQL =>
  sql`exists (select 1 from ${table} where ${all(...conditions)})`;

/** Not a parameter: a prepared query's generic plan would then expect no rows, and read the whole table. */
const notDeleted = (status: SQLWrapper): SQL => sql`${status} <> 'deleted'`;

function blockedEitherWay(viewerId: ViewerId): SQL {
  return sql`select ${blocks.blockedId} as id from ${blocks} where ${blocks.blockerId} = ${viewerId}
    union all select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${viewerId}`;
}

/** Neither has blocked the other. */
export function notBlocked(viewerId: ViewerId, userId: SQLWrapper | string): SQL {
  return sql`${userId} not in (${blockedEitherWay(viewerId)})`;
}

/** Neither suspended nor deleted. */
export function isActive(userId: SQLWrapper | string): SQL {
  return sql`not exists (select 1 from ${users} inactive where inactive.id = ${userId} and inactive.status <> 'active')`;
}

/** The viewer may see this student's content, and reach them. */
export function canSeeStudent(viewerId: ViewerId, userId: SQLWrapper | string): SQL {
  return all(isActive(userId), notBlocked(viewerId, userId));
}

/** Those whom a live event about this student must not reach. */
export async function blockedIds(db: Queryable, userId: string): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(blockedEitherWay(userId));
  return rows.map(({ id }) => id);
}

// "Readable" includes hidden records: pass each through `unlessHidden`. "Browsable" leaves them out.

export function postReadable(viewerId: ViewerId): SQL {
  return all(notDeleted(posts.status), canSeeStudent(viewerId, posts.authorId));
}

/** Of a post that is readable. */
export function commentReadable(viewerId: ViewerId): SQL {
  return all(notDeleted(comments.status), canSeeStudent(viewerId, comments.authorId));
}

export function storyReadable(viewerId: ViewerId, now: Date | Placeholder): SQL {
  return all(notDeleted(stories.status), gt(stories.expiresAt, now), canSeeStudent(viewerId, stories.authorId));
}

export function storyBrowsable(viewerId: ViewerId, now: Date | Placeholder): SQL {
  return all(storyReadable(viewerId, now), eq(stories.status, 'visible'));
}

export function listingReadable(viewerId: ViewerId): SQL {
  return all(notDeleted(listings.status), canSeeStudent(viewerId, listings.sellerId));
}

export function listingBrowsable(viewerId: ViewerId): SQL {
  return all(listingReadable(viewerId), not(listings.hidden));
}

export const listingOnSale: SQL = inArray(listings.status, ['active', 'reserved']);

export function hasSaved(viewerId: ViewerId, targetId: SQLWrapper): SQL<boolean> {
  return existsIn(savedItems, eq(savedItems.userId, viewerId), eq(savedItems.targetId, targetId)).mapWith(Boolean);
}

/** As a list of ids, so that finding a student's own events does not read everyone's. */
export function organisesOrAnswered(viewerId: ViewerId): SQL {
  return sql`${events.id} = any(array(select ${events.id} from ${events} where ${events.organiserId} = ${viewerId}
    union all select ${eventResponses.eventId} from ${eventResponses} where ${eventResponses.userId} = ${viewerId}))`;
}

export function eventReadable(viewerId: ViewerId): SQL {
  return canSeeStudent(viewerId, events.organiserId);
}

/** A cancelled event stays listed only for those who had a part in it. */
export function eventBrowsable(viewerId: ViewerId): SQL {
  return all(
    eventReadable(viewerId),
    not(events.hidden),
    anyOf(not(events.cancelled), organisesOrAnswered(viewerId), hasSaved(viewerId, events.id)),
  );
}

/** A chat stays readable through a block; only sending stops. */
export function isChatMember(viewerId: ViewerId, chatId: SQLWrapper | string): SQL {
  return existsIn(chatMembers, eq(chatMembers.userId, viewerId), sql`${chatMembers.chatId} = ${chatId}`);
}

/** Reporting ignores blocks. A message can be reported only from inside its chat: that is how moderators come to see it. */
export function reportable(viewerId: ViewerId, now: Date): Record<ReportTarget, SQL> {
  return {
    post: notDeleted(posts.status),
    comment: notDeleted(comments.status),
    story: all(notDeleted(stories.status), gt(stories.expiresAt, now)),
    event: isActive(events.organiserId),
    listing: notDeleted(listings.status),
    user: isActive(profiles.id),
    message: isChatMember(viewerId, messages.chatId),
  };
}

/** An upload that an open report shows. It outlives its content. */
export const isEvidence: SQL = existsIn(
  reports,
  eq(reports.status, 'open'),
  sql`${uploads.path} = any(${reports.mediaPaths})`,
);

/** A file is served while what it belongs to may be seen in full. */
export function uploadReadable(
  { id, isModerator, campusId }: Pick<Account, 'isModerator' | 'campusId'> & { id: ViewerId },
  now: Date | Placeholder,
): SQL {
  const own = eq(uploads.ownerId, id);
  const ownAndUnattached = all(own, sql`${uploads.attachedTo} is null`);
  if (campusId === null) return ownAndUnattached;

  const attachedTo = (column: SQLWrapper): SQL => eq(uploads.attachedTo, column);
  const shown = (notHidden: SQL): SQL => (isModerator ? sql`true` : notHidden);
  const parentVisible = sql`case ${uploads.purpose}
    when 'post' then ${existsIn(posts, attachedTo(posts.id), postReadable(id), shown(eq(posts.status, 'visible')))}
    when 'story' then ${existsIn(stories, attachedTo(stories.id), storyReadable(id, now), shown(eq(stories.status, 'visible')))}
    when 'listing' then ${existsIn(listings, attachedTo(listings.id), listingReadable(id), shown(not(listings.hidden)))}
    when 'event' then ${existsIn(events, attachedTo(events.id), eventReadable(id), shown(not(events.hidden)))}
    when 'message' then ${existsIn(messages, attachedTo(messages.id), isChatMember(id, messages.chatId), eq(messages.status, 'visible'))}
    when 'avatar' then ${all(sql`${uploads.attachedTo} is not null`, canSeeStudent(id, uploads.ownerId))}
  end`;
  return anyOf(ownAndUnattached, parentVisible, isModerator ? isEvidence : undefined);
}

/** What a moderator hid becomes a stub for everyone but moderators. */
export function unlessHidden<Item extends { id: string; status: string }>(
  viewer: Pick<Account, 'isModerator'>,
  item: Item,
): Item | Removed {
  return item.status === 'hidden' && !viewer.isModerator ? { id: item.id, status: 'hidden', removed: true } : item;
}
