/** For rows that PostgreSQL writes as JSON, which Node reads far faster than it maps them column by column. */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultField } from 'drizzle-orm/query-builders/select.types';

type Named<Fields> = { [Name in keyof Fields]: SQL.Aliased<SelectResultField<Fields[Name]>> };

/** Gives each field its key as its name in SQL, so that a row has the same shape in JSON. */
export function named<Fields extends Record<string, SQLWrapper>>(fields: Fields): Named<Fields> {
  const entries = Object.entries(fields).map(([name, field]) => [name, sql`${field}`.as(name)]);
  return Object.fromEntries(entries) as Named<Fields>;
}

/** JSON has no dates. This is the text that `toISOString` would give. */
export function isoTime(time: SQLWrapper): SQL<string> {
  return sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** All the rows of a selection, in its order, or null for none. */
export function jsonRows<Row>(selection: SQLWrapper & PromiseLike<Row[]>): SQL<Row[] | null> {
  return sql`(select json_agg(selected) from ${selection} selected)`;
}
