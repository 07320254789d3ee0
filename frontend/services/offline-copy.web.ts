import { pictureCache, worker } from '@/constants/offline.json';
import { onAccountChange } from './account-storage';

// Browsers offer service workers only over https and on localhost.
const workers = __DEV__ ? undefined : (navigator.serviceWorker as ServiceWorkerContainer | undefined);

onAccountChange({ close: () => workers && caches.delete(pictureCache) });

/** The old release serves until now, so that a running page can always fetch the rest of its own code. */
function switchTo(release: ServiceWorker): void {
  workers?.addEventListener('controllerchange', () => location.reload());
  release.postMessage({ type: 'SKIP_WAITING' });
}

/** At start, before anything has been typed: moves to a release that an earlier visit downloaded. */
export async function takeWaitingRelease(): Promise<void> {
  const waiting = (await workers?.getRegistration())?.waiting;
  if (waiting) switchTo(waiting);
}

/** Pictures that loaded before the worker was there to keep them. */
function keepShownPictures(): void {
  const urlsToCache = [...new Set([...document.images].map(({ src }) => src))];
  workers?.controller?.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });
}

/** Stores the app in the browser, and offers each new release once it has downloaded. */
export async function keepOfflineCopy(offerUpdate: (update: () => void) => void): Promise<void> {
  workers?.addEventListener('controllerchange', keepShownPictures);
  const registration = await workers?.register(`/${worker}`);
  function watch(release: ServiceWorker | null | undefined): void {
    const offer = (): void => {
      if (release?.state === 'installed' && registration?.active) offerUpdate(() => switchTo(release));
    };
    offer();
    release?.addEventListener('statechange', offer);
  }
  watch(registration?.installing ?? registration?.waiting);
  registration?.addEventListener('updatefound', () => watch(registration.installing));
}
