import type { ErrorEvent } from '@sentry/react-native';

/** The shapes in which an engine or a library repeats private text in an error's message. */
const PRIVATE = [
  /"[^]*"/g,
  // A quoted property name says what broke, so it stays.
  /(?<!reading |setting |property )(?<!\w)'[^]*'/gi,
  /\S+@\S+/g,
  /\b\w+:\/\/\S+/g,
  /[\w-]{40,}/g,
];

function redact(text: string): string {
  return PRIVATE.reduce((left, pattern) => left.replace(pattern, '[removed]'), text);
}

/** Keeps what broke and where, and of the student only their id. */
export function scrubEvent({ request: _page, breadcrumbs: _trail, extra: _thrown, ...event }: ErrorEvent): ErrorEvent {
  return {
    ...event,
    user: event.user?.id === undefined ? undefined : { id: event.user.id },
    message: event.message && redact(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((error) => ({ ...error, value: error.value && redact(error.value) })),
    },
  };
}
