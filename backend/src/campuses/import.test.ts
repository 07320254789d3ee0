import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Campus } from '@student-social/contract/campuses';
import { campusId } from '@student-social/contract/common';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TestClient } from '../../testing/client.ts';
import { runCommand, scratchFolder, serveInProcess, SLOW, storageForTest } from '../../testing/processes.ts';
import { readCampusCsv } from './csv.ts';
import { planCampusChanges } from './import.ts';
import startingCampuses from './starting-campuses.json' with { type: 'json' };

const HEADER = 'name,institution,town';
const rowsOf = (text: string, encoding?: BufferEncoding) => readCampusCsv(Buffer.from(text, encoding)).rows;
const plan = (text: string) => planCampusChanges(startingCampuses, rowsOf(text)).map(({ after }) => after);

test.each<[string, string, BufferEncoding?]>([
  [
    'semicolons, a byte-order mark and CRLF',
    '\uFEFFName;Institution;Town\r\nǁKaras, South;Sample College;Lüderitz\r\n',
  ],
  [
    'a title, blank rows and other headings',
    'sep=;\nCampuses, 2027;;\n;;\n CAMPUS NAME ;University;City;Notes\n\nǁKaras,  South ;Sample\u00A0College;Lu\u0308deritz;new\n;;;',
  ],
  ['UTF-16 with tabs', '\uFEFFtown\tname\tinstitution\r\nLüderitz\tǁKaras, South\tSample College', 'utf16le'],
  ['quotes after a space, and a repeated header', `${HEADER}\r "ǁKaras, South", Sample College, Lüderitz\r${HEADER}`],
])('reads %s', (_form, text, encoding) => {
  expect(rowsOf(text, encoding)).toMatchObject([
    { name: 'ǁKaras, South', institution: 'Sample College', town: 'Lüderitz' },
  ]);
});

test('any quoted name comes back as written, whatever the delimiter', () => {
  const name = fc.stringMatching(/^[a-z][a-zǁ,;|"' ]{0,20}[a-z"]$/).map((text) => text.replace(/ +/g, ' '));
  fc.assert(
    fc.property(fc.array(name, { minLength: 1 }), fc.constantFrom(',', ';', '\t'), (names, delimiter) => {
      const table = [HEADER.split(','), ...names.map((each) => [`"${each.replaceAll('"', '""')}"`, 'Sample', 'Rundu'])];
      expect(rowsOf(table.map((cells) => cells.join(delimiter)).join('\n')).map((row) => row.name)).toEqual(names);
    }),
    { seed: 1 },
  );
});

test.each<[string, string, BufferEncoding?]>([
  [`Title\n\n${HEADER}\nA,Sample,Rundu\nB,Sample,\n,Sample,Rundu`, 'Row 5: town is empty\nRow 6: name is empty'],
  [`${HEADER}\nCoast, North,Sample,Rundu`, 'Row 2: has more cells than there are headings'],
  [`${HEADER}\nA,Sample,Rundu\n"B,Sample,Rundu\nC,Sample,Rundu`, 'Row 3: a quotation mark is opened and never closed'],
  [`${HEADER}\nA,Sample,Lüderitz`, 'Row 2: has letters that are not UTF-8', 'latin1'],
  [`${HEADER},domains\nA,Sample,Rundu,ndapewa@sample.example`, 'Row 2: studentDomains has "ndapewa'],
  [`${HEADER}\nA,Sample,Rundu\na,SAMPLE,Rundu`, 'Row 3: is the same campus as row 2'],
  [`id,${HEADER}\nmain,Main Campus,UNAM,Windhoek`, 'Row 2: this campus already has the id "unam-main"'],
  ['name,town\nA,Rundu', 'No row has the headings name, institution, town'],
  [HEADER, 'headings but no campuses'],
])('refuses %j', (text, message, encoding) => {
  expect(() => planCampusChanges(startingCampuses, rowsOf(text, encoding))).toThrow(message);
});

test('a row takes what it leaves out, and known spellings, from the list', () => {
  expect(plan(`${HEADER}\nMain Campus,unam,WINDHOEK\nSample Centre,Unam,windhoek`)).toEqual([
    { ...startingCampuses[0], id: 'unam-sample-centre', name: 'Sample Centre' },
  ]);
  expect(plan(`id,${HEADER},domains\nunam-main,Pioneers Park,UNAM,Windhoek,none`)).toEqual([
    { ...startingCampuses[0], name: 'Pioneers Park', studentDomains: [] },
  ]);
});

test('every id that the import takes can be chosen in a profile or a filter', () => {
  const added = plan(`id,${HEADER}\nSCN_Rundu,Sample Campus,Sample College,Rundu\n,ǁKaras Campus,Sample College,Rundu`);
  expect(added.map(({ id }) => campusId.parse(id))).toEqual(['scn_rundu', 'sample-college-karas-campus']);
  expect(() => plan(`id,${HEADER}\nscn rundu,Sample Campus,Sample College,Rundu`)).toThrow('Row 2: id may have only');
});

test(
  'the command previews, changes nothing for a wrong row, and works with the server stopped or running',
  SLOW,
  async () => {
    const storage = await storageForTest();
    const file = path.join(await scratchFolder(), 'campuses.csv');
    async function importRows(rows: string, ...options: string[]) {
      await writeFile(file, `${HEADER}\n${rows}`);
      return runCommand(['campuses', 'import', file, ...options], storage);
    }
    expect((await importRows('Stopped,Sample College,Rundu', '--yes')).code).toBe(0);
    const visitor = new TestClient((await serveInProcess(storage)).url);

    expect((await importRows('Previewed,Sample College,Rundu')).stdout).toMatch(
      /Add +Sample College · Previewed.*Nothing was changed/s,
    );
    expect(await importRows('Twice,Sample College,Rundu\nTwice,Sample College,Rundu', '--yes')).toMatchObject({
      code: 1,
      stderr: 'Row 3: is the same campus as row 2\nNothing was changed.\n',
    });
    expect((await importRows('Running,Sample College,Rundu\nStopped,Sample College,Opuwo', '--yes')).stdout).toContain(
      '1 to add, 1 to update',
    );
    expect(
      (await visitor.all<Campus>('/campuses')).filter(({ institution }) => institution === 'Sample College'),
    ).toMatchObject([
      { name: 'Running', town: 'Rundu' },
      { name: 'Stopped', town: 'Opuwo' },
    ]);
  },
);
