import type { Locator } from '@playwright/test';
import { button } from './fixtures.ts';

interface NamedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Presses a control that opens the file chooser, and chooses these files. Bare bytes are named as a JPEG. */
export async function chooseFiles(control: Locator, ...files: (Buffer | NamedFile)[]): Promise<void> {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(
    files.map((file, index) =>
      Buffer.isBuffer(file) ? { name: `photo-${index + 1}.jpg`, mimeType: 'image/jpeg', buffer: file } : file,
    ),
  );
}

/** The same for a profile photo, which is then cropped. */
export async function chooseAvatar(control: Locator, photo: Buffer): Promise<void> {
  await chooseFiles(control, photo);
  await button(control.page(), 'Use photo').click();
}

export function videoFile(buffer: Buffer): NamedFile {
  return { name: 'clip.mp4', mimeType: 'video/mp4', buffer };
}
