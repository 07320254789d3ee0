import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';
import { v7 as timeOrderedUuid } from 'uuid';

/** Time-ordered, so rows made in the same millisecond still page in the order they were made. */
export const primaryId = () => uuid().primaryKey().$defaultFn(timeOrderedUuid);

/** Milliseconds, as in JavaScript, so that a cursor holds a row's time exactly. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** Written with `searchVector`, read with `matchesWords`. */
export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
