import { ERROR_STATUS, type FieldErrors } from '@student-social/contract/errors';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseAway, isStorageFull } from '../db/failures.ts';
import { Refusal } from '../errors.ts';

export function refusalForFields(problems: { field: string; message: string }[]): Refusal {
  const fields: FieldErrors = {};
  for (const { field, message } of problems) if (field) fields[field] ??= message;
  return new Refusal('invalid', problems[0]?.message ?? 'This request is not valid', fields);
}

/** What to tell the caller about anything that was thrown. What we did not expect is logged. */
export function toRefusal(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;
  const { validation, statusCode = 500, message } = error as FastifyError;
  if (validation) {
    return refusalForFields(
      validation.map((problem) => ({
        field: problem.instancePath.split('/')[1] ?? '',
        message: problem.message ?? message,
      })),
    );
  }
  if (statusCode === 413) return new Refusal('too_large', 'This request is too large');
  if (statusCode < 500) return new Refusal('bad_request', message);

  log.error({ err: error }, 'A request failed');
  if (isStorageFull(error))
    return new Refusal('storage_full', "The server is out of storage space, so this wasn't saved. Try again later");
  if (isDatabaseAway(error))
    return new Refusal('unavailable', "The server can't reach its database right now. Try again in a moment");
  return new Refusal('internal', 'Something went wrong on our side. Try again');
}

export function replyWithError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error, request.log);
  void reply.code(ERROR_STATUS[refusal.code]).send({ error: refusal.detail });
}
