import { SAMPLE_ME } from '@/testing/render';

// The device's storage outlives a restart of the app; its modules do not.
const mockDisk = new Map();
const mockSecure = new Map();
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockDisk.get(key) ?? null,
  setItem: async (key, value) => void mockDisk.set(key, value),
  removeItem: async (key) => void mockDisk.delete(key),
  getAllKeys: async () => [...mockDisk.keys()],
  multiRemove: async (keys) => keys.forEach((key) => mockDisk.delete(key)),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockSecure.get(key) ?? null,
  setItemAsync: async (key, value) => void mockSecure.set(key, value),
  deleteItemAsync: async (key) => void mockSecure.delete(key),
}));

const SIGNED_OUT = { error: { code: 'signed_out', message: 'Sign in to continue' } };
const noNetwork = () => Promise.reject(new TypeError('Network request failed'));
let requests;

/** `answer` takes "GET /me" and the like, and gives the reply's body. */
function serve(answer) {
  requests = [];
  globalThis.fetch = async (url, { method, headers }) => {
    const route = `${method} ${url.split('/api/v1')[1]}`;
    requests.push([route, headers.authorization]);
    const body = await answer(route);
    return {
      status: body.error ? 401 : 200,
      text: async () => (typeof body === 'string' ? body : JSON.stringify(body)),
    };
  };
}

async function startApp() {
  jest.resetModules();
  const app = { ...require('./session'), ...require('./http'), ...require('./account-storage') };
  const { useSessionStore } = require('@/stores/session');
  await app.restoreSession();
  return { ...app, state: useSessionStore.getState };
}

async function signedInApp() {
  const app = await startApp();
  await app.beginSession({ token: 'secret-token', user: SAMPLE_ME });
  await app.accountStorage.setItem('draft', 'Half a thought');
  return app;
}

const onDisk = () => JSON.stringify([...mockDisk]);

beforeEach(() => {
  mockDisk.clear();
  mockSecure.clear();
  serve(() => SAMPLE_ME);
});

test('the token is kept only in the secure store, and restores the session', async () => {
  await signedInApp();
  expect([...mockSecure.values()]).toEqual(['secret-token']);
  expect(onDisk()).not.toContain('secret-token');

  serve(() => ({ ...SAMPLE_ME, displayName: 'Renamed elsewhere' }));
  expect((await startApp()).state().me.displayName).toBe('Renamed elsewhere');
  expect(requests).toEqual([['GET /me', 'Bearer secret-token']]);
});

test.each([
  ['no network', noNetwork],
  ['a captive portal', () => '<html>Buy a data bundle</html>'],
  ['a failing server', () => ({ error: { code: 'internal', message: 'Something went wrong' } })],
])('%s signs nobody out', async (_, answer) => {
  await signedInApp();
  serve(answer);
  expect((await startApp()).state()).toEqual({ ready: true, me: SAMPLE_ME, token: 'secret-token' });
});

test('an offline sign-out clears the device at once, and reaches the server first, after a restart too', async () => {
  const app = await signedInApp();
  serve(noNetwork);
  await app.signOut();
  expect(app.state().me).toBeNull();
  expect(onDisk()).not.toMatch(/Half a thought|sample@example.com/);

  const restarted = await startApp();
  expect(restarted.state().me).toBeNull();
  serve(() => ({}));
  await Promise.all([restarted.callApi('GET /campuses'), restarted.callApi('GET /operator')]);
  expect(requests).toEqual([
    ['POST /auth/sign-out', 'Bearer secret-token'],
    ['GET /campuses', undefined],
    ['GET /operator', undefined],
  ]);
  expect([mockSecure.size, mockDisk.size]).toEqual([0, 0]);
});

test('an answer that arrives after signing out does not sign back in', async () => {
  const app = await signedInApp();
  let arrive;
  const late = new Promise((resolve) => (arrive = resolve));
  serve((route) => (route === 'GET /me' ? late : {}));
  const checking = app.syncSession();
  await app.signOut();
  arrive(SAMPLE_ME);
  await checking;
  expect(app.state().me).toBeNull();
  expect(mockDisk.size).toBe(0);
});

test("a session that the server ended keeps its drafts for that student's return, and from anyone else", async () => {
  await signedInApp();
  serve(() => SIGNED_OUT);
  const app = await startApp();
  expect([app.state().me, mockSecure.size]).toEqual([null, 0]);

  await app.beginSession({ token: 'other-token', user: { ...SAMPLE_ME, id: 'someone-else' } });
  expect(await app.accountStorage.getItem('draft')).toBeNull();
  await app.signOut();
  await app.beginSession({ token: 'new-token', user: SAMPLE_ME });
  expect(await app.accountStorage.getItem('draft')).toBe('Half a thought');
});

test('deleting the account erases the device, even when its session was seen to end first', async () => {
  const app = await signedInApp();
  serve(() => SIGNED_OUT);
  await app.syncSession();
  await app.leaveDeletedAccount(SAMPLE_ME.id);
  expect([mockSecure.size, mockDisk.size]).toEqual([0, 0]);
});

test('a secure store that cannot be read leads to Welcome, not to an endless splash', async () => {
  await signedInApp();
  jest.spyOn(mockSecure, 'get').mockImplementationOnce(() => {
    throw new Error('Could not decrypt');
  });
  expect((await startApp()).state()).toMatchObject({ ready: true, me: null });
});
