import type { ErrorCode, ErrorDetail, FieldErrors } from '@student-social/contract/errors';

/** A request that we turn down on purpose. Its message is shown to the student. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
  }

  get detail(): ErrorDetail {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** Also the answer for what exists but is not this student's to see. */
export function notFound(what: string): Refusal {
  return new Refusal('not_found', `This ${what} isn't available`);
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal('invalid', message, { [field]: message });
}

/** A problem that the operator can fix. The command line prints its message alone. */
export class OperatorError extends Error {}

export const DISK_FULL = 'The disk is full. Free some space and try again';
