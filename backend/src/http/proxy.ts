import type { IncomingMessage, Server } from 'node:http';
import proxyAddr from '@fastify/proxy-addr';
import type { Context } from '../context.ts';

/**
 * Gives each request and socket handshake the host that the browser used, which the same-origin check needs.
 * Call it after Socket.IO has attached, since that takes over the server's listeners.
 */
export function honourForwardedHost(http: Server, { config, log }: Context): void {
  const isTrusted = proxyAddr.compile(config.trustedProxies);
  let warned = false;

  function restoreHost({ headers, socket: { remoteAddress = '' } }: IncomingMessage): void {
    if (!headers['x-forwarded-for'] && !headers['x-forwarded-host']) return;
    if (isTrusted(remoteAddress, 0)) {
      headers.host = headers['x-forwarded-host']?.toString().split(',').at(-1)?.trim() ?? headers.host;
    } else if (config.production && !warned) {
      warned = true;
      log.warn(`Ignoring forwarded headers from ${remoteAddress}. If that is your proxy, add it to TRUST_PROXY`);
    }
  }
  http.prependListener('request', restoreHost).prependListener('upgrade', restoreHost);
}
