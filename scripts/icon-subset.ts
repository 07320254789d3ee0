import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** Writes an Ionicons font and glyph map that hold only the icons named in these source files. */
export async function writeIconSubset(sourceFiles: string[], folder: string): Promise<void> {
  const source = (await Promise.all(sourceFiles.map((file) => readFile(file, 'utf8')))).join('\n');
  const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
  const glyphs = Object.entries(require(`${VENDOR}/glyphmaps/Ionicons.json`) as Record<string, number>).filter(
    ([name]) => quoted.has(name),
  );
  const font = await readFile(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`));

  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'Ionicons.json'), JSON.stringify(Object.fromEntries(glyphs)));
  await writeFile(
    path.join(folder, 'Ionicons.ttf'),
    await subsetFont(font, String.fromCodePoint(...glyphs.map(([, code]) => code))),
  );
}
