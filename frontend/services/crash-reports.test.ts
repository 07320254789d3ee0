import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { useSessionStore } from '@/stores/session';
import { SAMPLE_ME } from '@/testing/render';
import { reportCrash, startCrashReports } from './crash-reports';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const DSN = 'http://samplekey@127.0.0.1/1';
const crash = new Error('Sample crash');

async function startWith(sentryDsn) {
  jest.clearAllMocks();
  Constants.expoConfig.extra.sentryDsn = sentryDsn;
  startCrashReports();
  await reportCrash(crash);
  return Sentry.init.mock.calls[0]?.[0];
}

test('without a DSN nothing starts', async () => {
  expect(await startWith(undefined)).toBeUndefined();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('it starts from the app config, and follows the signed-in id alone', async () => {
  useSessionStore.setState({ me: SAMPLE_ME });
  expect(await startWith(DSN)).toMatchObject({ dsn: DSN, sendDefaultPii: false, maxBreadcrumbs: 0 });
  expect(Sentry.captureException).toHaveBeenCalledWith(crash);
  expect(Sentry.setUser).toHaveBeenLastCalledWith({ id: SAMPLE_ME.id });
  useSessionStore.setState({ me: null });
  expect(Sentry.setUser).toHaveBeenLastCalledWith(null);
});

test('a Sentry that fails to start is left out', async () => {
  Sentry.init.mockImplementationOnce(() => {
    throw new Error('No native module');
  });
  await startWith(DSN);
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test.each([
  ['Unexpected token in "meet me at six" is not valid JSON', 'Unexpected token in [removed] is not valid JSON'],
  ["Couldn't parse 'meet me at six'", "Couldn't parse [removed]"],
  ['No account for sample@example.com', 'No account for [removed]'],
  ['Failed at https://example.com/listings?q=room', 'Failed at [removed]'],
  [`Bearer ${'a1-_'.repeat(11)}`, 'Bearer [removed]'],
  ["Cannot read properties of null (reading 'title')", "Cannot read properties of null (reading 'title')"],
  ["Cannot read property 'title' of null", "Cannot read property 'title' of null"],
])('an event keeps nothing private from: %s', async (value, kept) => {
  const { beforeSend } = await startWith(DSN);
  const event = {
    user: { id: 'id', email: 'sample@example.com', ip_address: '127.0.0.1' },
    request: { url: 'https://example.com/u/sample' },
    breadcrumbs: [{ message: 'meet me at six' }],
    extra: { arguments: ['meet me at six'] },
    exception: { values: [{ type: 'Error', value }] },
  };
  expect(beforeSend(event)).toEqual({ user: { id: 'id' }, exception: { values: [{ type: 'Error', value: kept }] } });
});
