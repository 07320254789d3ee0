import type { ErrorDetail } from '@student-social/contract/errors';
import { API_PREFIX } from '@student-social/contract/session';
import { io, type Socket } from 'socket.io-client';

export interface Answer<Body> {
  status: number;
  headers: Headers;
  body: Body & { error?: ErrorDetail };
}

/** Calls a running server over real HTTP and sockets, as one account or as a visitor. */
export class TestClient {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  /** The raw response, for files and headers. */
  fetch(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = { ...(this.token && { authorization: `Bearer ${this.token}` }), ...init.headers };
    return fetch(this.serverUrl + API_PREFIX + path, { ...init, headers });
  }

  async send<Body>(method: string, path: string, body?: object): Promise<Answer<Body>> {
    const json = body && { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
    const response = await this.fetch(path, { method, ...(body instanceof FormData ? { body } : json) });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : {} };
  }

  get = <Body>(path: string): Promise<Answer<Body>> => this.send('GET', path);
  post = <Body>(path: string, body?: object): Promise<Answer<Body>> => this.send('POST', path, body);
  put = <Body>(path: string, body?: object): Promise<Answer<Body>> => this.send('PUT', path, body);
  patch = <Body>(path: string, body?: object): Promise<Answer<Body>> => this.send('PATCH', path, body);
  delete = <Body>(path: string): Promise<Answer<Body>> => this.send('DELETE', path);

  /** Every item of a list, read page by page. */
  async all<Item>(path: string, limit = 20): Promise<Item[]> {
    const items: Item[] = [];
    const first = `${path}${path.includes('?') ? '&' : '?'}limit=${limit}`;
    for (let next: string | null = first; next;) {
      const { status, body }: Answer<{ items: Item[]; nextCursor: string | null }> = await this.get(next);
      if (status !== 200) throw new Error(`GET ${next} answered ${status}: ${body.error?.message}`);
      items.push(...body.items);
      next = body.nextCursor && `${first}&cursor=${body.nextCursor}`;
    }
    return items;
  }

  connect(): Promise<Socket> {
    const socket = io(this.serverUrl, {
      auth: { token: this.token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    return new Promise((resolve, reject) =>
      socket.once('connect', () => resolve(socket)).once('connect_error', reject),
    );
  }
}
