/** Every error code, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  bad_request: 400,
  signed_out: 401,
  wrong_credentials: 401,
  suspended: 403,
  profile_required: 403,
  forbidden: 403,
  blocked: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  invalid: 422,
  rate_limited: 429,
  daily_limit: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export type FieldErrors = Record<string, string>;

export interface ErrorDetail {
  code: ErrorCode;
  message: string;
  fields?: FieldErrors;
}

export const CANNOT_MESSAGE = "You can't message this user";
