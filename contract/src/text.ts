import { countGraphemes } from 'unicode-segmenter/grapheme';

// Control characters other than tab and newline, and halves of a surrogate pair: no database or screen can hold them.
const UNSTORABLE = /[^\P{Cc}\t\n]|\p{Cs}/gu;

/** Text as it is stored: one kind of line end, no control characters, no outer white space. */
export function cleanText(text: string): string {
  return text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(UNSTORABLE, '')
    .trim();
}

/** A handle as it is stored, from one as it is typed: " @Ndapewa" becomes "ndapewa". */
export function cleanHandle(typed: string): string {
  return cleanText(typed).replace(/^@/, '').toLowerCase();
}

/** How many characters a person sees in the text once it is cleaned. */
export function countCharacters(text: string): number {
  return countGraphemes(cleanText(text));
}

const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** 2000 becomes "2,000". */
export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}
