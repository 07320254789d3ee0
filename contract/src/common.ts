import { z } from 'zod';
import { MEDIA_KINDS } from './enums.ts';
import { MAX_UNITS_PER_CHARACTER, PAGE_SIZE, TEXT_LIMITS } from './limits.ts';
import type { Removed } from './removed.ts';
import { cleanText, countCharacters, formatCount } from './text.ts';

export const id = z.guid('This is not a valid id').toLowerCase();
export const idParams = z.object({ id });
export const campusId = z.string('Choose a campus').regex(/^[a-z0-9_-]{1,80}$/, 'Choose a campus');
export const clientId = z
  .string()
  .regex(/^[\x20-\x7e]{1,100}$/, 'Use 1 to 100 plain characters')
  .optional();
export const mediaPath = z.string().regex(/^[\w./-]{1,200}$/, 'This is not the path of an upload');

/** In replies: an ISO 8601 time in UTC. */
export const timestamp = z.string().meta({ format: 'date-time' });

interface Length {
  min: number;
  max: number;
}

function boundedText(label: string, { min, max }: Length, clean: (text: string) => string): z.ZodString {
  const tooLong = `${label} can be at most ${formatCount(max)} characters`;
  const missing = `${label} is required`;
  return z
    .string(missing)
    .max(max * MAX_UNITS_PER_CHARACTER, { error: tooLong, abort: true })
    .overwrite(clean)
    .superRefine((text, context) => {
      const length = countCharacters(text);
      if (length > max) context.addIssue(tooLong);
      else if (length < min) context.addIssue(length === 0 ? missing : `${label} needs at least ${min} characters`);
    });
}

/** Text that keeps its paragraphs. */
export function paragraphs(label: string, length: Length): z.ZodString {
  return boundedText(label, length, cleanText);
}

/** Text on one line: any run of white space becomes one space. */
export function line(label: string, length: Length): z.ZodString {
  return boundedText(label, length, (text) => cleanText(text).replace(/\s+/g, ' '));
}

export const searchText = line('A search', TEXT_LIMITS.search).optional();

const pageSizeMessage = `Ask for 1 to ${PAGE_SIZE.max} items`;
export const pageQuery = z.object({
  cursor: z.string().max(300).optional(),
  limit: z.coerce
    .number<number>(pageSizeMessage)
    .int(pageSizeMessage)
    .min(1, pageSizeMessage)
    .max(PAGE_SIZE.max, pageSizeMessage)
    .default(PAGE_SIZE.default),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Narrows a list to a campus, an institution (short or full name) or a town. */
export const placeQuery = z.object({
  campusId: campusId.optional(),
  institution: line('Institution', TEXT_LIMITS.search).optional(),
  town: line('Town', TEXT_LIMITS.search).optional(),
});
export type Place = z.output<typeof placeQuery>;

export const mediaRef = z.object({
  kind: z.enum(MEDIA_KINDS),
  path: z.string(),
  width: z.number(),
  height: z.number(),
  durationSec: z.number().nullable(),
  thumbPath: z.string().nullable(),
  blurhash: z.string().nullable(),
});
export type MediaRef = z.infer<typeof mediaRef>;

/** A student as they appear beside their content. */
export const person = z.object({
  id: z.string(),
  handle: z.string(),
  displayName: z.string(),
  campusId: z.string(),
  /** Relative to the server's root, and needs a session like all media. */
  avatarUrl: z.string().nullable(),
});
export type Person = z.infer<typeof person>;

export const removed = z.object({
  id: z.string(),
  status: z.literal('hidden'),
  removed: z.literal(true),
}) satisfies z.ZodType<Removed>;
