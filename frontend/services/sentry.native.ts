import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

/** Set with `SENTRY_DSN` when the app is built. */
export function sentryDsn(): string | undefined {
  return Constants.expoConfig?.extra?.sentryDsn;
}

export async function loadSentry(): Promise<typeof Sentry> {
  return Sentry;
}
