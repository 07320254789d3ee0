import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider, timeoutManager } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { closeAccount } from '@/services/account-storage';
import { queryClient } from '@/services/query-client';
import { useSessionStore } from '@/stores/session';

export const SAMPLE_ME = {
  id: '00000000-0000-7000-8000-000000000001',
  email: 'sample@example.com',
  role: 'student',
  status: 'active',
  hasPassword: true,
  hasProfile: true,
  verified: false,
  studentEmail: null,
  handle: 'sample',
  displayName: 'Sample Student',
  campusId: 'unam-main',
  studyField: 'Nursing',
  year: 2,
  bio: null,
  avatarUrl: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};

// The cache's timers (two weeks to forget a query, a second between writes to the device) would keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => setTimeout(run, delay).unref(),
  setInterval: (run, delay) => setInterval(run, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});
afterEach(() => queryClient.clear());
afterAll(() => closeAccount({ erase: false }));

/** Answers the app's requests from `{ 'GET /campuses': reply }`. A reply may be a function of the URL and options. */
export function answerRequests(replies) {
  globalThis.fetch = jest.fn(async (url, init) => {
    const given = replies[`${init.method} ${new URL(url).pathname.replace('/api/v1', '')}`];
    const reply = (typeof given === 'function' ? given(url, init) : given) ?? {
      error: { code: 'not_found', message: 'Not here' },
    };
    return { status: reply.error ? 400 : 200, text: async () => JSON.stringify(reply) };
  });
  return globalThis.fetch;
}

const Stack = createNativeStackNavigator();

/** Renders inside the app's providers, on a screen, signed in. */
export function renderInApp(element, me = SAMPLE_ME) {
  useSessionStore.setState({ ready: true, me, token: me && 'sample-token' });
  return render(element, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Test">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    ),
  });
}
