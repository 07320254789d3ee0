import type { StoryAuthor } from '@student-social/contract/stories';

/** Leaves out those whose stories ran out while the row was cached, and anyone whom a later page repeats. */
export function liveAuthors(authors: StoryAuthor[], now = new Date()): StoryAuthor[] {
  const once = new Map(authors.map((author) => [author.id, author]));
  return [...once.values()].filter(({ expiresAt }) => new Date(expiresAt) > now);
}
