import { searchWords } from '@student-social/contract/search';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

// PostgreSQL refuses very long lexemes, and nobody types more than this of one word.
const MAX_WORD_LENGTH = 60;

function lexemes(text: string): string[] {
  return [...new Set(searchWords(text))].map((word) => `'${[...word].slice(0, MAX_WORD_LENGTH).join('')}'`);
}

/** The value for a `search` column. */
export function searchVector(...texts: string[]): string {
  return lexemes(texts.join(' ')).join(' ');
}

/** Equal for texts that search cannot tell apart. */
export function searchKey(text: string): string {
  return searchWords(text).join(' ');
}

/** Every word typed must begin a word in the column. No words means no condition. */
export function matchesWords(column: SQLWrapper, typed: string | undefined): SQL | undefined {
  const prefixes = lexemes(typed ?? '').map((word) => `${word}:*`);
  return prefixes.length > 0 ? sql`${column} @@ ${prefixes.join(' & ')}::tsquery` : undefined;
}
