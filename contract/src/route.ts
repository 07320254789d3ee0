import type { z } from 'zod';
import type { RateClass } from './limits.ts';

/** Who may call: anyone, any signed-in account, a student with a profile, or a moderator. */
export type Access = 'public' | 'account' | 'student' | 'moderator';

export interface RouteSpec {
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, the route answers 204. */
  response?: z.ZodType;
  status?: 201;
  /** Defaults to `read` for GET and `write` otherwise. */
  rate?: RateClass;
}

export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, RouteSpec>;
