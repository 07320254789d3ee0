import type { Page } from '@student-social/contract/common';
import type { Story, StoryOrRemoved, StoryQuery } from '@student-social/contract/stories';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { inPlace } from '../campuses/places.ts';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { keyset, toPage } from '../db/paging.ts';
import { profiles, stories, storyViews } from '../db/schema/index.ts';
import { notFound } from '../errors.ts';
import { personColumns, toPerson } from '../people.ts';
import type { Viewer } from '../sessions.ts';
import { storyBrowsable, storyReadable, unlessHidden } from '../visibility.ts';

function viewedBy(viewer: Viewer): SQL | undefined {
  return and(eq(storyViews.storyId, stories.id), eq(storyViews.viewerId, viewer.id));
}

function selectStories(db: Queryable, viewer: Viewer) {
  const othersViews = and(eq(storyViews.storyId, stories.id), ne(storyViews.viewerId, viewer.id));
  return db
    .select({
      story: stories,
      author: personColumns,
      seen: sql<boolean>`exists (select 1 from ${storyViews} where ${viewedBy(viewer)})`,
      viewCount: sql<number | null>`case when ${eq(stories.authorId, viewer.id)}
        then (select count(*)::int from ${storyViews} where ${othersViews}) end`,
    })
    .from(stories)
    .innerJoin(profiles, eq(profiles.id, stories.authorId));
}

function toStory({ story, author, ...views }: Awaited<ReturnType<typeof selectStories>>[number]): Story {
  return {
    ...story,
    ...views,
    author: toPerson(author),
    createdAt: story.createdAt.toISOString(),
    expiresAt: story.expiresAt.toISOString(),
  };
}

export async function findStory({ db, clock }: Context, viewer: Viewer, id: string): Promise<StoryOrRemoved> {
  const [row] = await selectStories(db, viewer).where(and(eq(stories.id, id), storyReadable(viewer.id, clock.now())));
  if (!row) throw notFound('story');
  return unlessHidden(viewer, toStory(row));
}

export async function listStories({ db, clock }: Context, viewer: Viewer, query: StoryQuery): Promise<Page<Story>> {
  const page = keyset('newest', stories.createdAt, stories.id, query);
  const byAuthor = query.authorId ? eq(stories.authorId, query.authorId) : undefined;
  const rows = await selectStories(db, viewer)
    .where(
      and(storyBrowsable(viewer.id, clock.now()), byAuthor, await inPlace(db, stories.campusId, query), page.where),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return toPage(rows, query.limit, ({ story }) => [story.createdAt, story.id], toStory);
}
