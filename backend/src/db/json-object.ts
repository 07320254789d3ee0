import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/** JSON has no dates: they arrive as ISO text. */
type AsJson<Row> = { [Name in keyof Row]: Row[Name] extends Date ? string : Row[Name] };

/** Selects several fields as one JSON value, which Node reads far faster than it maps a row column by column. */
export function jsonObject<Fields extends Record<string, SQLWrapper>>(
  fields: Fields,
): SQL<AsJson<SelectResultFields<Fields>>> {
  const pairs = Object.entries(fields).map(([name, value]) => sql`${sql`${name}`.inlineParams()}, ${value}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}
