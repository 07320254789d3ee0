import { scrubEvent } from '@/lib/scrub-event';
import { useSessionStore } from '@/stores/session';
import { loadSentry, sentryDsn } from './sentry';

type Sentry = Awaited<ReturnType<typeof loadSentry>>;

let started: Promise<Sentry | undefined> | undefined;

async function start(dsn: string): Promise<Sentry> {
  const sentry = await loadSentry();
  sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold addresses, labels and console text. This reaches the native SDKs too.
    maxBreadcrumbs: 0,
    // Only crashes are worth prepaid data.
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: scrubEvent,
  });

  function tagStudent(): void {
    const id = useSessionStore.getState().me?.id;
    sentry.setUser(id === undefined ? null : { id });
  }
  tagStudent();
  useSessionStore.subscribe(tagStudent);
  return sentry;
}

/** Without a DSN, nothing is loaded or sent. If Sentry cannot be loaded, the app carries on without it. */
export function startCrashReports(): void {
  const dsn = sentryDsn();
  started = dsn ? start(dsn).catch(() => undefined) : undefined;
}

export async function reportCrash(error: unknown): Promise<void> {
  (await started)?.captureException(error);
}
