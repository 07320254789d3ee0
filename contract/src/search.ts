const CLICKS_AND_STAND_INS = /[ǀǁǂǃ|#!'’]|\/\//g;

/** The words of a text as search sees them: no case, accents, click letters or their stand-ins. */
export function searchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(CLICKS_AND_STAND_INS, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** Whether every word of the query begins some word of the text. */
export function matchesSearch(text: string, query: string): boolean {
  const words = searchWords(text);
  return searchWords(query).every((wanted) => words.some((word) => word.startsWith(wanted)));
}
