import { io } from 'socket.io-client';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import type { TestServer } from '../../testing/server.ts';

const production = { NODE_ENV: 'production', SMTP_URL: 'smtp://127.0.0.1', LOG_LEVEL: 'silent' };
const proxied = await serverForFile({ ...production, TRUST_PROXY: 'loopback' });
const direct = await serverForFile(production);

/** What a proxy that rewrites Host passes on from a browser too old to send Sec-Fetch-Site. */
async function accessFrom(server: TestServer, origin: string) {
  const { token } = await server.student();
  const headers = { cookie: `${server.ctx.cookieName}=${token}`, origin, 'x-forwarded-host': 'social.example.com' };
  const socket = io(server.url, { transports: ['websocket'], extraHeaders: headers, reconnection: false });
  const connected = await new Promise((resolve) =>
    socket.once('connect', () => resolve(true)).once('connect_error', () => resolve(false)),
  );
  socket.close();
  return { connected, status: (await server.visitor.fetch('/me', { headers })).status };
}

async function addressesCounted(server: TestServer): Promise<unknown[]> {
  await server.visitor.fetch('/auth/sign-in', {
    method: 'POST',
    headers: { 'x-forwarded-for': '203.0.113.9, 198.51.100.7' },
  });
  const { rows } = await server.ctx.db.execute("select key from rate_limits where key like 'address:%'");
  return rows.map(({ key }) => key);
}

test('the same-origin check takes the host from a trusted proxy only, for requests and sockets', async () => {
  expect(await accessFrom(proxied, 'https://social.example.com')).toEqual({ connected: true, status: 200 });
  expect(await accessFrom(proxied, 'https://other.example.com')).toEqual({ connected: false, status: 403 });
  expect(await accessFrom(direct, 'https://social.example.com')).toEqual({ connected: false, status: 403 });
});

test('limits count the address that the proxy saw, never one that the caller claims', async () => {
  expect(await addressesCounted(proxied)).toEqual(['address:198.51.100.7']);
  expect(await addressesCounted(direct)).toEqual(['address:127.0.0.1']);
});

test('the session cookie is secure in production', async () => {
  const { headers } = await (await proxied.student()).post('/auth/sign-out');
  expect(headers.get('set-cookie')).toMatch(/HttpOnly; Secure; SameSite=Strict/);
});
