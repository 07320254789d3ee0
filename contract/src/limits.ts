const MB = 1024 * 1024;

/** Lengths are in characters as a person sees them: see `countCharacters`. */
export const TEXT_LIMITS = {
  displayName: { min: 2, max: 40 },
  handle: { min: 3, max: 20 },
  studyField: { min: 2, max: 60 },
  bio: { min: 0, max: 160 },
  password: { min: 8, max: 128 },
  post: { min: 0, max: 2000 },
  comment: { min: 1, max: 500 },
  message: { min: 1, max: 2000 },
  listingTitle: { min: 3, max: 80 },
  listingDescription: { min: 0, max: 3000 },
  eventTitle: { min: 3, max: 80 },
  eventVenue: { min: 2, max: 120 },
  eventDescription: { min: 0, max: 3000 },
  reportNote: { min: 0, max: 500 },
  search: { min: 0, max: 100 },
} as const;

/** The longest joined emoji is 15 UTF-16 units, so this admits any honest text. */
export const MAX_UNITS_PER_CHARACTER = 16;

export const STUDY_YEARS = { min: 1, max: 7 } as const;
export const PAGE_SIZE = { default: 20, max: 50 } as const;
export const FOLD_LINES = 5;
export const MAX_PRICE_NAD = 100_000;
export const MAX_EVENT_CAPACITY = 100_000;
export const MAX_POST_IMAGES = 4;
export const LISTING_PHOTOS = { min: 1, max: 6 } as const;
export const STORY = { lifetimeHours: 24, imageSeconds: 5 } as const;
export const SIGN_IN_CODE = { digits: 6, lifetimeMinutes: 10, tries: 5 } as const;
/** Mailed beside the code once an address's limits are used up. Too long to guess, so it needs no limit of its own. */
export const SPARE_CODE_DIGITS = 16;
/** Until then a deleted account is only out of sight, and nobody can take its handle. */
export const ERASE_AFTER_DAYS = 7;

export const IMAGE_LIMITS = { longEdge: 1600, maxBytes: 25 * MB, maxPixels: 110_000_000 } as const;
export const VIDEO_LIMITS = {
  shortEdge: 720,
  maxRawBytes: 200 * MB,
  maxBytes: 25 * MB,
  askAboveBytes: 10 * MB,
  maxSeconds: { post: 60, story: 30 },
} as const;

export const REQUEST_LIMITS = { bodyBytes: 512 * 1024, jsonDepth: 8, socketBytes: 256 * 1024 } as const;

/** "Per day" means the calendar day in this zone. */
export const HOME_TIME_ZONE = 'Africa/Windhoek';
export const DAILY_LIMITS = { posts: 20, listings: 10, events: 5 } as const;

/** Counted per account or e-mail. A campus shares one address, so `address` is far higher. */
export const RATE_LIMITS = {
  read: { points: 6000, seconds: 60 },
  write: { points: 600, seconds: 60 },
  upload: { points: 200, seconds: 3600 },
  comment: { points: 60, seconds: 300 },
  message: { points: 240, seconds: 60 },
  report: { points: 40, seconds: 3600 },
  signIn: { points: 15, seconds: 900 },
  codeRequest: { points: 8, seconds: 3600 },
  codeGuess: { points: 30, seconds: 86_400 },
  address: { points: 3000, seconds: 300 },
} as const;
export type RateClass = keyof typeof RATE_LIMITS;
