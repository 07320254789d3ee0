import type { Page, PageQuery } from '@student-social/contract/common';
import { asc, desc, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { NIL } from 'uuid';
import { z } from 'zod';
import { invalidField } from '../errors.ts';

/** A row's place in a list. The id breaks ties between rows that share a time. */
type Position = [time: Date, id: string];

const LAST_MILLISECOND = Date.UTC(9999, 0);
const cursorParts = z.tuple([z.coerce.number().int().min(0).max(LAST_MILLISECOND), z.guid()]);

export function encodeCursor([time, id]: Position): string {
  return Buffer.from(`${time.getTime()}_${id}`).toString('base64url');
}

export function decodeCursor(cursor: string): Position {
  const { data } = cursorParts.safeParse(Buffer.from(cursor, 'base64url').toString().split('_'));
  if (!data) throw invalidField('cursor', 'This cursor is not one that we gave out. Start again from the first page');
  return [new Date(data[0]), data[1]];
}

/** Makes a page from up to `limit + 1` rows. The extra row only shows that there is more. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => Position,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit).map(toItem), nextCursor: last ? encodeCursor(positionOf(last)) : null };
}

interface Keyset {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

/** The clauses that select one page of rows ordered by time and id. */
export function keyset(
  first: 'newest' | 'oldest',
  time: SQLWrapper,
  id: SQLWrapper,
  { cursor, limit }: PageQuery,
): Keyset {
  const [direction, beyond] = first === 'newest' ? [desc, sql`<`] : [asc, sql`>`];
  const after = cursor ? decodeCursor(cursor) : undefined;
  return {
    where: after && sql`(${time}, ${id}) ${beyond} (${after[0].toISOString()}::timestamptz, ${after[1]}::uuid)`,
    orderBy: [direction(time), direction(id)],
    limit: limit + 1,
  };
}

/**
 * A page's bounds in a prepared query that lists the newest first. Fill them with `pageValues`.
 * Behind a subquery the planner cannot see the limit, so it keeps one plan, and prefers reading in an index's order.
 */
export const preparedPage = {
  time: sql`${sql.placeholder('time')}::timestamptz`,
  id: sql`${sql.placeholder('id')}::uuid`,
  limit: sql`(select ${sql.placeholder('limit')}::int)` as SQL & Placeholder,
};

export function pageValues({ cursor, limit }: PageQuery): { time: Date | 'infinity'; id: string; limit: number } {
  const [time, id] = cursor ? decodeCursor(cursor) : (['infinity', NIL] as const);
  return { time, id, limit: limit + 1 };
}
