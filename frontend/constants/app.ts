export const APP_NAME = 'Student Social';

/** Background downloads wait this long, so that the first cards and their pictures have the link to themselves. */
export const AFTER_FIRST_CARDS_MS = 3000;
