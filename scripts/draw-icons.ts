/** Renders the app's icons from `mark.svg`, and Welcome's picture from `dunes.svg`. Run it after changing either. */
import path from 'node:path';
import sharp, { type Color } from 'sharp';
import colors from '../frontend/styles/colors.json' with { type: 'json' };

const ASSETS = path.resolve(import.meta.dirname, '../frontend/assets');

async function draw(name: string, side: number, margin: number, background: Color): Promise<void> {
  const mark = await sharp(path.join(ASSETS, 'mark.svg'), { density: 800 })
    .resize(side - 2 * margin)
    .toBuffer();
  await sharp({ create: { width: side, height: side, channels: 4, background } })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(path.join(ASSETS, name));
}

await draw('mark.png', 216, 0, colors.clear);
await draw('icon.png', 1024, 150, colors.teal);
await draw('adaptive-icon.png', 1024, 260, colors.clear);

await sharp(path.join(ASSETS, 'dunes.svg'), { density: 144 })
  .flatten({ background: colors.teal })
  .png({ palette: true, dither: 0 })
  .toFile(path.join(ASSETS, 'dunes.png'));
