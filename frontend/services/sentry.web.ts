import type * as Sentry from '@sentry/react-native';

/** The server writes its `SENTRY_DSN` into the page, so a prebuilt web app follows the setting. */
export function sentryDsn(): string | undefined {
  return document.querySelector<HTMLMetaElement>('meta[name="sentry-dsn"]')?.content;
}

/** Sentry is most of the first load's budget, so it is a download of its own. */
export function loadSentry(): Promise<typeof Sentry> {
  return import('@sentry/react-native');
}
