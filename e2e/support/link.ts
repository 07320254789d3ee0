import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** The student's connection to a server, as a test can break it. Unlike Playwright's offline mode, it binds service workers too. */
export class Link {
  private readonly sockets = new Set<Socket>();
  private state: 'up' | 'down' | 'stalled' = 'up';

  private readonly listener = createServer((browser) => {
    this.track(browser);
    if (this.state === 'down') browser.destroy();
    if (this.state !== 'up') return;
    const server = this.track(connect(Number(new URL(this.serverUrl).port), '127.0.0.1'));
    browser.pipe(server).pipe(browser);
  });

  constructor(private serverUrl: string) {}

  /** The address to open the app at. */
  get url(): string {
    return `http://127.0.0.1:${(this.listener.address() as AddressInfo).port}`;
  }

  async open(): Promise<void> {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
  }

  set(state: Link['state'], serverUrl = this.serverUrl): void {
    this.state = state;
    this.serverUrl = serverUrl;
    for (const socket of this.sockets) socket.destroy();
  }

  close(): void {
    this.set('down');
    this.listener.close();
  }

  private track(socket: Socket): Socket {
    this.sockets.add(socket);
    return socket.on('error', () => undefined).on('close', () => this.sockets.delete(socket));
  }
}
