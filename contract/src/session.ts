export const API_PREFIX = '/api/v1';

/** The web app sends this header to get its session as an HttpOnly cookie, not as a token. */
export const COOKIE_SESSION_HEADER = 'x-session-cookie';
