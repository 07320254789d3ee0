import type { Session } from '../db/database.ts';

export interface StoredTable {
  name: string;
  columns: { name: string; type: string; sequence: string | null }[];
}

/** Every table that holds lasting data, as the database itself lists them. Unlogged tables hold none. */
export async function storedTables(session: Session): Promise<StoredTable[]> {
  const { rows } = await session.query<StoredTable>(`
    select relname as name, json_agg(json_build_object(
      'name', attname,
      'type', format_type(atttypid, atttypmod),
      'sequence', pg_get_serial_sequence(attrelid::regclass::text, attname)
    ) order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and relpersistence = 'p'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return rows;
}
