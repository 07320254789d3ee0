import { isDeepStrictEqual } from 'node:util';
import type { Campus } from '@student-social/contract/campuses';
import { databaseOn, type Connection } from '../db/database.ts';
import { migrateToLatest } from '../db/migrations.ts';
import { campuses } from '../db/schema/index.ts';
import { searchKey } from '../db/search.ts';
import { refuseRows, type CampusRow } from './csv.ts';
import { installOnce } from './install.ts';

export interface CampusChange {
  before?: Campus;
  after: Campus;
}

const sameWords = (a: string, b = ''): boolean => searchKey(a) === searchKey(b);

const belongsTo = (campus: Campus, institution: string): boolean =>
  sameWords(campus.institution, institution) || sameWords(campus.institutionShort, institution);

function newId(label: string, taken: Campus[]): string {
  const slug =
    searchKey(label)
      .replace(/[^a-z0-9]+/g, '-')
      .slice(0, 60)
      .replace(/^-|-$/g, '') || 'campus';
  let id = slug;
  for (let number = 2; taken.some((campus) => campus.id === id); number++) id = `${slug}-${number}`;
  return id;
}

/** What the row leaves out comes from the campus itself, or else from another campus of its institution. */
function complete(row: CampusRow, before: Campus | undefined, known: Campus[]): Campus {
  const model = before ?? known.find((campus) => belongsTo(campus, row.institution));
  // Filters group campuses by these, so "windhoek" must not become a second town.
  const asSpelled = (field: 'institution' | 'institutionShort' | 'town', typed: string): string =>
    known.find((campus) => campus !== before && sameWords(campus[field], typed))?.[field] ?? typed;
  const institutionShort = asSpelled(
    'institutionShort',
    row.institutionShort ?? model?.institutionShort ?? row.institution,
  );
  return {
    id: before?.id ?? row.id ?? newId(`${institutionShort} ${row.name}`, known),
    name: row.name,
    // "UNAM" in the institution column means the university, not a new name for it.
    institution:
      model && sameWords(model.institutionShort, row.institution)
        ? model.institution
        : asSpelled('institution', row.institution),
    institutionShort,
    town: asSpelled('town', row.town),
    studentDomains: row.studentDomains ?? model?.studentDomains ?? [],
  };
}

/** A row is the campus with its id, or, having none, the campus with its institution and name. */
export function planCampusChanges(existing: Campus[], rows: CampusRow[]): CampusChange[] {
  const known = new Map(existing.map((campus) => [campus.id, campus]));
  const rowOf = new Map<string, number>();
  const changes: CampusChange[] = [];
  const problems: string[] = [];

  for (const row of rows) {
    const all = [...known.values()];
    const namesake = all.find((campus) => sameWords(campus.name, row.name) && belongsTo(campus, row.institution));
    const before = row.id ? known.get(row.id) : namesake;
    const earlierRow = before && rowOf.get(before.id);
    if (earlierRow) {
      problems.push(`Row ${row.row}: is the same campus as row ${earlierRow}`);
    } else if (namesake && namesake !== before) {
      problems.push(
        `Row ${row.row}: this campus already has the id "${namesake.id}". Use that id, or leave the cell empty`,
      );
    } else {
      const after = complete(row, before, all);
      known.set(after.id, after);
      rowOf.set(after.id, row.row);
      if (!isDeepStrictEqual(before, after)) changes.push({ before, after });
    }
  }
  if (problems.length > 0) refuseRows(problems);
  return changes;
}

/** Makes all of the changes or none, and returns them. */
export async function applyCampusRows(
  connection: Connection,
  { rows, preview }: { rows: CampusRow[]; preview: boolean },
): Promise<CampusChange[]> {
  const db = databaseOn(connection.pool);
  return connection.alone(async () => {
    await migrateToLatest(db);
    await installOnce(db);
    return db.transaction(async (tx) => {
      const changes = planCampusChanges(await tx.select().from(campuses).orderBy(campuses.id), rows);
      if (preview) return changes;
      for (const { after } of changes)
        await tx.insert(campuses).values(after).onConflictDoUpdate({ target: campuses.id, set: after });
      return changes;
    });
  });
}
