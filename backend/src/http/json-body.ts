import { REQUEST_LIMITS } from '@student-social/contract/limits';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../errors.ts';

/** Reads the text itself, so that a hostile body is refused before anything is built from it. */
export function nestsDeeperThan(json: string, limit: number): boolean {
  let depth = 0;
  let inString = false;
  for (let index = 0; index < json.length && depth <= limit; index++) {
    const character = json[index];
    if (character === '"') inString = !inString;
    else if (inString) index += character === '\\' ? 1 : 0;
    else if (character === '{' || character === '[') depth++;
    else if (character === '}' || character === ']') depth--;
  }
  return depth > limit;
}

export function parseJsonBodies(app: FastifyInstance): void {
  const { jsonDepth } = REQUEST_LIMITS;
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    // Many clients name this type on every request, with a body or without.
    if (body === '') done(null, undefined);
    else if (nestsDeeperThan(body, jsonDepth))
      done(new Refusal('bad_request', `JSON can be nested at most ${jsonDepth} levels deep`));
    else void parse(request, body, done);
  });
}
