import type { ErrorDetail } from '@student-social/contract/errors';
import type { RouteInput, RouteKey, RouteReply } from '@student-social/contract/routes';
import { API_PREFIX, COOKIE_SESSION_HEADER } from '@student-social/contract/session';
import { ApiFailure, unreachable } from '@/lib/api-error';
import { noteServerAnswers } from '@/stores/connection';
import { useSessionStore } from '@/stores/session';
import { SERVER_URL } from './server-address';
import { USES_COOKIE } from './token-store';

const SLOW_AFTER_MS = 6000;
const GIVE_UP_AFTER_MS = 25_000;

/** A route's input, which may be left out when the route takes none. */
export type InputArgument<Key extends RouteKey> = keyof RouteInput<Key> extends never
  ? [input?: undefined]
  : [input: RouteInput<Key>];

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: object;
}

/** Set by the session service, which this module cannot import without a cycle. */
export const sessionHooks = {
  beforeRequest: async (): Promise<void> => {},
  onSignedOut: (): void => {},
};

export function authHeaders(token = useSessionStore.getState().token): Record<string, string> {
  if (USES_COOKIE) return { [COOKIE_SESSION_HEADER]: '1' };
  return token ? { authorization: `Bearer ${token}` } : {};
}

export function apiUrl(path: string, { params = {}, query = {} }: Parts = {}): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== '');
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
  return SERVER_URL + API_PREFIX + filled + (search && `?${search}`);
}

/** Turns a status and body into the reply, or throws. A body that is not ours came from a proxy or a captive portal. */
export function readAnswer(status: number, text: string): unknown {
  let reply: { error?: ErrorDetail } | undefined;
  try {
    reply = status === 204 ? undefined : JSON.parse(text);
    if (status >= 400 && !reply?.error) throw unreachable();
  } catch {
    noteServerAnswers(false);
    throw unreachable();
  }
  noteServerAnswers(true);
  if (reply?.error) throw new ApiFailure(reply.error.code, reply.error.message, reply.error.fields);
  return reply;
}

/** One request, with none of the session's checks around it. */
export async function request(key: RouteKey, parts: Parts = {}, headers = authHeaders()): Promise<unknown> {
  const [method, path] = key.split(' ') as [string, string];
  const abort = new AbortController();
  const timers = [
    setTimeout(() => noteServerAnswers(false), SLOW_AFTER_MS),
    setTimeout(() => abort.abort(), GIVE_UP_AFTER_MS),
  ];
  const json = parts.body && {
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(parts.body),
  };

  const [status, text] = await fetch(apiUrl(path, parts), { method, headers, signal: abort.signal, ...json })
    .then(async (response) => [response.status, await response.text()] as const)
    .catch(() => [0, ''] as const)
    .finally(() => timers.forEach(clearTimeout));
  return readAnswer(status, text);
}

/** Calls a route of the contract: `callApi('GET /posts/:id', { params: { id } })`. */
export async function callApi<Key extends RouteKey>(
  key: Key,
  ...[input]: InputArgument<Key>
): Promise<RouteReply<Key>> {
  await sessionHooks.beforeRequest();
  const caller = useSessionStore.getState().me?.id;
  try {
    return (await request(key, input as Parts | undefined)) as RouteReply<Key>;
  } catch (error) {
    const stillSignedIn = caller !== undefined && caller === useSessionStore.getState().me?.id;
    if (error instanceof ApiFailure && error.code === 'signed_out' && stillSignedIn) sessionHooks.onSignedOut();
    throw error;
  }
}
