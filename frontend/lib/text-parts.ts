import { TEXT_LIMITS } from '@student-social/contract/limits';
import { tokenize } from 'linkifyjs';

interface TextPart {
  text: string;
  href?: string;
  handle?: string;
}

// A bare domain is not enough: "B.Com" and "B.Sc" are degrees.
const WEB_ADDRESS = /^(https?:\/\/|www\.)/i;
const { min, max } = TEXT_LIMITS.handle;
const MENTION = new RegExp(`(^|[^\\w@/])(@\\w{${min},${max}})(?![\\w@])`, 'g');
const RIGHT_TO_LEFT = /^\P{L}*(?=\p{L})[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

function withMentions(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let end = 0;
  for (const { index, 1: before = '', 2: mention = '' } of text.matchAll(MENTION)) {
    const start = index + before.length;
    parts.push({ text: text.slice(end, start) }, { text: mention, handle: mention.slice(1).toLowerCase() });
    end = start + mention.length;
  }
  return [...parts, { text: text.slice(end) }].filter((part) => part.text !== '');
}

/** Splits text into plain runs, web links and @handles. Joined again, the parts are the text. */
export function splitText(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let plain = '';
  // Most posts have no address, and finding one is the costly part.
  for (const token of /https?:|www\./i.test(text) ? tokenize(text) : [text]) {
    const written = token.toString();
    if (typeof token !== 'string' && token.t === 'url' && WEB_ADDRESS.test(written)) {
      parts.push(...withMentions(plain), { text: written, href: token.toHref('https') });
      plain = '';
    } else plain += written;
  }
  return [...parts, ...withMentions(plain)];
}

/** Text takes the direction of its first letter. */
export function startsRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT.test(text);
}
