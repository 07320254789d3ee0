import { IMAGE_LIMITS } from '@student-social/contract/limits';
import { invalidField, Refusal } from '../errors.ts';

export const STORAGE_FULL = 'The server has no room for new photos or videos just now. Try again later';

export const badFile = (message: string): Refusal => invalidField('file', message);
export const tooLarge = (message: string): Refusal => new Refusal('too_large', message, { file: message });

export const busy = (): Refusal =>
  new Refusal('unavailable', 'Many uploads are arriving at once. Try again in a moment');
export const damaged = (what: 'photo' | 'video'): Refusal =>
  badFile(`This ${what} is damaged or incomplete, so it can't be read. Choose another`);
export const tooManyPixels = (): Refusal =>
  tooLarge(`A photo can be at most ${IMAGE_LIMITS.maxPixels / 1_000_000} megapixels`);
