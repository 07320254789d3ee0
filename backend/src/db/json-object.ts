import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/** JSON has no dates. This is the text that `toISOString` would give. */
export function isoTime(time: SQLWrapper): SQL<string> {
  return sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Selects several fields as one JSON value, which Node reads far faster than it maps a row column by column. */
export function jsonObject<Fields extends Record<string, SQLWrapper>>(fields: Fields): SQL<SelectResultFields<Fields>> {
  const pairs = Object.entries(fields).map(([name, value]) => sql`${sql`${name}`.inlineParams()}, ${value}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}
