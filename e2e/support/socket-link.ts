import type { Page, WebSocketRoute } from '@playwright/test';

export interface SocketLink {
  /** Frames in this direction vanish, and neither end is told. */
  lose: { up: boolean; down: boolean };
  /** Every frame that the app sent, lost or not. */
  sent: string[];
  /** Ends the dead connections and lets new ones through. */
  restore(): Promise<void>;
}

/** Puts a link that a test can break between a page and the server. It takes effect at the page's next load. */
export async function breakableLink(page: Page): Promise<SocketLink> {
  const connections: WebSocketRoute[] = [];
  const link: SocketLink = {
    lose: { up: false, down: false },
    sent: [],
    async restore() {
      await Promise.all(connections.splice(0).map((connection) => connection.close()));
      link.lose = { up: false, down: false };
    },
  };
  await page.routeWebSocket(/socket\.io/, (app) => {
    const server = app.connectToServer();
    connections.push(app);
    app.onMessage((frame) => {
      link.sent.push(String(frame));
      if (!link.lose.up) server.send(frame);
    });
    server.onMessage((frame) => link.lose.down || app.send(frame));
  });
  return link;
}
