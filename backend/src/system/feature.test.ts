import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';

const server = await serverForFile();

test('a default start has campuses, ending with distance learning', async () => {
  const campuses = await server.visitor.all('/campuses');
  expect(campuses).toHaveLength(62);
  expect(campuses.at(-1).name).toBe('Other / distance learning');
});

test('content needs a session, and then a profile', async () => {
  expect((await server.visitor.get('/me/badges')).status).toBe(401);
  expect((await (await server.account()).get('/me/badges')).body.error.code).toBe('profile_required');
  expect((await (await server.student()).get('/me/badges')).body).toEqual({
    notifications: 0,
    messages: 0,
    reports: 0,
  });
});

test('signing out ends the session and its socket', async () => {
  const student = await server.student();
  const socket = await student.connect();
  const closed = new Promise((resolve) => socket.once('disconnect', resolve));
  expect((await student.post('/auth/sign-out')).status).toBe(204);
  expect(await closed).toBe('io server disconnect');
  expect((await student.get('/me')).status).toBe(401);
});

test('the API docs describe the routes', async () => {
  const docs = await (await fetch(`${server.url}/api/docs/json`)).json();
  expect(docs.paths['/api/v1/me'].get.summary).toBe('The signed-in account');
});

test('an unknown route answers in the error format', async () => {
  const { status, body } = await server.visitor.get('/nothing');
  expect([status, body.error.code]).toEqual([404, 'not_found']);
});
