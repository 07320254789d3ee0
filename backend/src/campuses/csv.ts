import type { Campus } from '@student-social/contract/campuses';
import { campusId } from '@student-social/contract/common';
import { cleanText } from '@student-social/contract/text';
import { CsvError, parse } from 'csv-parse/sync';
import { z } from 'zod';
import { OperatorError } from '../errors.ts';

/** Each field's headings, compared by their letters alone. */
const HEADINGS: Record<keyof Campus, string[]> = {
  id: ['id', 'campusid'],
  name: ['name', 'campus', 'campusname'],
  institution: ['institution', 'institutionname', 'university'],
  institutionShort: ['institutionshort', 'institutionshortname', 'short', 'shortname', 'abbreviation'],
  town: ['town', 'city'],
  studentDomains: ['studentdomains', 'studentdomain', 'domains', 'domain'],
};
const FIELDS = Object.keys(HEADINGS) as (keyof Campus)[];
const REQUIRED: (keyof Campus)[] = ['name', 'institution', 'town'];
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LENGTH = 120;

const words = z.string('is empty').max(MAX_LENGTH, `is longer than ${MAX_LENGTH} characters`);
const domain = z
  .string()
  .regex(z.regexes.domain, { error: ({ input }) => `has "${input}", which is not a domain such as students.unam.na` });

function readDomains(list: string): string[] {
  const domains = list.toLowerCase().match(/[^\s,;|]+/g) ?? [];
  return /^none$/i.test(list) ? [] : [...new Set(domains.map((each) => each.replace(/^@/, '')))];
}

/** A field that is left empty keeps the value that the campus has. */
const campusRow = z.object({
  id: words
    .toLowerCase()
    .refine((id) => campusId.safeParse(id).success, 'may have only the letters a to z, digits, "-" and "_", 80 at most')
    .optional(),
  name: words,
  institution: words,
  institutionShort: words.optional(),
  town: words,
  studentDomains: z.string().transform(readDomains).pipe(z.array(domain)).optional(),
});

/** `row` is its number in the spreadsheet. */
export type CampusRow = z.output<typeof campusRow> & { row: number };

export function refuseRows(problems: string[]): never {
  throw new OperatorError([...problems, 'Nothing was changed.'].join('\n'));
}

function fieldFor(heading: string): keyof Campus | undefined {
  const letters = heading.toLowerCase().replace(/[^a-z]/g, '');
  return FIELDS.find((field) => HEADINGS[field].includes(letters));
}

const isHeader = (cells: string[]): boolean =>
  REQUIRED.every((field) => cells.some((cell) => fieldFor(cell) === field));

/** Reads as far as it can. The error matters only if this delimiter turns out to be the file's. */
function readCells(bytes: Buffer, delimiter: string): { table: string[][]; error?: CsvError } {
  const table: string[][] = [];
  const keep = (cells: string[]): null => {
    table.push(
      cells.map((cell) =>
        cleanText(cell)
          .replace(/[\u200B\uFEFF]/g, '')
          .replace(/\s+/g, ' ')
          .normalize(),
      ),
    );
    return null;
  };
  try {
    parse(bytes, {
      delimiter,
      bom: true,
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      on_record: keep,
    });
    return { table };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { table, error };
  }
}

function findTable(bytes: Buffer): string[][] {
  for (const delimiter of DELIMITERS) {
    const { table, error } = readCells(bytes, delimiter);
    if (!table.some(isHeader)) continue;
    if (error) refuseRows([`Row ${table.length + 1}: a quotation mark is opened and never closed`]);
    return table;
  }
  return refuseRows([`No row has the headings ${REQUIRED.join(', ')}. Add them, and save the sheet as "CSV UTF-8".`]);
}

/** Reads campuses from a CSV file as spreadsheets save it, or refuses it, naming every wrong row. */
export function readCampusCsv(bytes: Buffer): { rows: CampusRow[]; ignoredColumns: string[] } {
  const table = findTable(bytes);
  const headerIndex = table.findIndex(isHeader);
  const header = table[headerIndex]!;
  const columns = header.map(fieldFor);
  const repeated = columns.find((field, index) => field && columns.indexOf(field) < index);
  if (repeated) refuseRows([`Row ${headerIndex + 1}: two columns hold the ${repeated}. Remove one`]);

  const rows: CampusRow[] = [];
  const problems: string[] = [];
  for (const [index, cells] of table.entries()) {
    if (index <= headerIndex || !cells.some(Boolean) || isHeader(cells)) continue;
    const row = index + 1;
    const { data, error } = campusRow.safeParse(
      Object.fromEntries(columns.map((field, column) => [field, cells[column] || undefined])),
    );
    if (cells.some((cell) => cell.includes('\uFFFD')))
      problems.push(`Row ${row}: has letters that are not UTF-8. Save the sheet as "CSV UTF-8"`);
    else if (cells.slice(header.length).some(Boolean))
      problems.push(
        `Row ${row}: has more cells than there are headings. Put quotation marks around a value that holds the separator`,
      );
    else if (error)
      problems.push(...error.issues.map(({ path, message }) => `Row ${row}: ${String(path[0])} ${message}`));
    else rows.push({ ...data, row });
  }
  if (problems.length > 0) refuseRows(problems);
  if (rows.length === 0) refuseRows(['The file has headings but no campuses.']);
  return { rows, ignoredColumns: header.filter((heading, column) => heading && !columns[column]) };
}
