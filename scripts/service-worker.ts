import path from 'node:path';
import { generateSW } from 'workbox-build';
import offline from '../frontend/constants/offline.json' with { type: 'json' };

/** Writes the worker that lets the web app start with no network, with the small pictures that it has shown. */
export async function writeServiceWorker(webDir: string): Promise<void> {
  await generateSW({
    swDest: path.join(webDir, 'sw.js'),
    globDirectory: webDir,
    globPatterns: ['index.html', '_expo/**/{index,later-screens,__*}-*.js', 'assets/{assets,generated}/*'],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    runtimeCaching: [
      {
        urlPattern: /\/media\/.+\.small\.webp$/,
        // The server is asked first, because it decides who may still see a picture.
        handler: 'NetworkFirst',
        options: {
          cacheName: offline.pictureCache,
          networkTimeoutSeconds: 3,
          expiration: { maxEntries: 400, purgeOnQuotaError: true },
        },
      },
    ],
  });
}
