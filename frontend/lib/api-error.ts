import type { ErrorCode, FieldErrors } from '@student-social/contract/errors';

/** A refusal from the server, or `unreachable` when no answer came. */
export class ApiFailure extends Error {
  constructor(
    readonly code: ErrorCode | 'unreachable',
    message: string,
    readonly fields: FieldErrors = {},
  ) {
    super(message);
  }
}

export function unreachable(): ApiFailure {
  return new ApiFailure('unreachable', "We can't reach the server. Check your connection and try again");
}

export function failedWith(error: unknown, ...codes: ApiFailure['code'][]): error is ApiFailure {
  return error instanceof ApiFailure && codes.includes(error.code);
}

export function messageOf(error: unknown): string {
  return error instanceof ApiFailure ? error.message : 'Something went wrong. Try again';
}

/** For a deletion. "Not found" means that it is gone already: from another device, or by a try whose answer was lost. */
export function unlessAlreadyGone(error: unknown): void {
  if (!failedWith(error, 'not_found')) throw error;
}
