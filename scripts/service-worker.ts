import path from 'node:path';
import { generateSW } from 'workbox-build';
import { PAGE_REVISION_MARK } from '../backend/src/http/page-revision.ts';
import offline from '../frontend/constants/offline.json' with { type: 'json' };

/** Writes the worker that lets the web app start with no network, with the small pictures that it has shown. */
export async function writeServiceWorker(webDir: string, firstScripts: string[]): Promise<void> {
  await generateSW({
    swDest: path.join(webDir, offline.worker),
    importScripts: ['notification-taps.js'],
    globDirectory: webDir,
    // The scripts by name, because Sentry's chunk is an `index` too, and most installations never load it.
    globPatterns: ['index.html', ...firstScripts, '_expo/**/later-screens-*.js', 'assets/{assets,generated}/*'],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    manifestTransforms: [
      (entries) => ({
        manifest: entries.map((entry) =>
          entry.url === 'index.html' ? { ...entry, revision: entry.revision + PAGE_REVISION_MARK } : entry,
        ),
      }),
    ],
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    runtimeCaching: [
      {
        urlPattern: /\/media\/.+\.small\.webp$/,
        // An address always means the same picture, and only a record that the student may see names it.
        handler: 'CacheFirst',
        options: {
          cacheName: offline.pictureCache,
          expiration: { maxEntries: 400, purgeOnQuotaError: true },
        },
      },
    ],
  });
}
