/** A backup is a gzipped tar of `manifest.json`, `tables/<name>.jsonl` (a row a line, each value as text) and `media/`. */
import path from 'node:path';
import { z } from 'zod';

/** Raise it when the layout changes, and keep reading the earlier ones. A new migration is no such change. */
export const BACKUP_FORMAT = 1;
export const MANIFEST_FILE = 'manifest.json';

const dumpedTable = z.object({ name: z.string().regex(/^\w+$/), columns: z.array(z.string()), rows: z.number() });
export type DumpedTable = z.infer<typeof dumpedTable>;

export const backupManifest = z.object({
  format: z.number(),
  createdAt: z.string(),
  /** The tables have the shape that this migration left them in. */
  migration: z.string(),
  tables: z.array(dumpedTable),
  mediaFiles: z.number(),
});
export type Manifest = z.infer<typeof backupManifest>;

export const tableFile = (folder: string, table: string): string => path.join(folder, 'tables', `${table}.jsonl`);

export function describeContents({ tables, mediaFiles }: Manifest): string {
  const rows = tables.reduce((sum, table) => sum + table.rows, 0);
  return `${rows.toLocaleString('en-US')} rows and ${mediaFiles.toLocaleString('en-US')} media files`;
}
