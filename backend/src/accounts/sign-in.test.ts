import { RATE_LIMITS } from '@student-social/contract/limits';
import { COOKIE_SESSION_HEADER } from '@student-social/contract/session';
import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { TestClient } from '../../testing/client.ts';
import { codeSentTo } from '../../testing/outbox.ts';
import { serverForFile } from '../../testing/per-file.ts';
import { emailCodes, sessions, users } from '../db/schema/index.ts';
import { forgetExpiredCodes } from './codes.ts';
import { rateKey } from './secrets.ts';

const server = await serverForFile({ OPERATOR_CONTACT: 'help@example.com' });
const { visitor, ctx } = server;
const terminal = vi.spyOn(console, 'log').mockImplementation(() => {});
const MINUTE = 60_000;
const PASSWORD = 'kapana at noon';

async function askForCode(email) {
  expect((await visitor.post('/auth/code/request', { email })).status).toBe(200);
  return codeSentTo(ctx, email);
}
const verify = (body) => visitor.post('/auth/code/verify', body);
const signIn = (email, password) => visitor.post('/auth/sign-in', { email, password });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function join(email, password) {
  const { body } = await verify({ email, code: await askForCode(email), password });
  return Object.assign(new TestClient(server.url, body.token), { user: body.user });
}

describe('codes', () => {
  test('a code creates the account, however the address and code were typed', async () => {
    const asked = await visitor.post('/auth/code/request', { email: '  Ndapewa@Example.COM ' });
    const code = await codeSentTo(ctx, 'ndapewa@example.com');
    expect(asked.body).toEqual({ delivery: 'outbox' });
    expect(terminal).toHaveBeenCalledWith(expect.stringContaining(code));
    expect(await ctx.db.$count(users, eq(users.email, 'ndapewa@example.com'))).toBe(0);

    const { body } = await verify({ email: 'NDAPEWA@example.com', code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` });
    expect(body.user).toMatchObject({ email: 'ndapewa@example.com', hasProfile: false, hasPassword: false });
    expect((await new TestClient(server.url, body.token).get('/me')).body.id).toBe(body.user.id);
    expect(JSON.stringify(await ctx.db.select().from(sessions))).not.toContain(body.token);
    expect((await join('ndapewa@example.com')).user.id).toBe(body.user.id);
  });

  test('a code works once, even when sent several times together', async () => {
    const email = 'once@example.com';
    const code = await askForCode(email);
    const answers = await Promise.all([1, 2, 3].map(() => verify({ email, code })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  test('a code lasts ten minutes, and is then swept', async () => {
    const [early, late] = [await askForCode('early@example.com'), await askForCode('late@example.com')];
    server.clock.advance(8 * MINUTE);
    expect((await verify({ email: 'early@example.com', code: early })).status).toBe(200);
    server.clock.advance(2 * MINUTE);
    expect((await verify({ email: 'late@example.com', code: late })).body.error.fields.code).toMatch(/expired/);
    await forgetExpiredCodes.run(ctx);
    expect(await ctx.db.$count(emailCodes)).toBe(0);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong tries the right code answers %i', async (wrongTries, status) => {
    const email = `tries${wrongTries}@example.com`;
    const code = await askForCode(email);
    await Promise.all(Array.from({ length: wrongTries }, () => verify({ email, code: otherThan(code) })));
    expect((await verify({ email, code })).status).toBe(status);
  });

  test('a refused password does not use up the code', async () => {
    const email = 'short@example.com';
    const code = await askForCode(email);
    expect((await verify({ email, code, password: 'short' })).body.error.fields).toEqual({
      password: 'Use 8 to 128 characters',
    });
    expect((await verify({ email, code, password: PASSWORD })).body.user.hasPassword).toBe(true);
  });

  test('asking for new codes does not restart the guessing', async () => {
    const email = 'guessed@example.com';
    for (let guesses = 0; guesses < RATE_LIMITS.codeGuess.points; guesses += 5) {
      const code = otherThan(await askForCode(email));
      await Promise.all([1, 2, 3, 4, 5].map(() => verify({ email, code })));
    }
    await ctx.limiter.reset('codeRequest', rateKey(email));
    const { status, body } = await verify({ email, code: await askForCode(email) });
    expect([status, body.error.message]).toEqual([429, expect.stringMatching(/Try again in/)]);
  });

  test('one address cannot be flooded, and its neighbours on the network are not locked out', async () => {
    for (let asked = 0; asked < RATE_LIMITS.codeRequest.points; asked++) await askForCode('flood@example.com');
    expect((await visitor.post('/auth/code/request', { email: 'FLOOD@example.com' })).status).toBe(429);
    const campus = await Promise.all(Array.from({ length: 30 }, (_, n) => join(`neighbour${n}@example.com`)));
    expect(new Set(campus.map(({ user }) => user.id)).size).toBe(30);
  });

  test.each(['', 'no-at-sign', 'a@example.com\r\nBcc: b@example.com', 'a@example.com, b@example.com', 7])(
    'the address %j gets a field error',
    async (email) => {
      const { status, body } = await visitor.post('/auth/code/request', { email });
      expect([status, body.error.fields.email]).toEqual([422, expect.stringMatching(/^Enter/)]);
    },
  );
});

describe("a stranger who uses up an address's limits", () => {
  const spareFor = (email) => codeSentTo(ctx, email, /\d{4}( \d{4}){3}/);
  const spoil = (email, code) => Promise.all([1, 2, 3, 4, 5].map(() => verify({ email, code: otherThan(code) })));

  test('on mails leaves its owner a spare code, which lasts the hour and works once', async () => {
    const email = 'besieged@example.com';
    for (let asked = 1; asked < RATE_LIMITS.codeRequest.points; asked++) await askForCode(email);
    await expect(spareFor(email)).rejects.toThrow(/no code/);
    await spoil(email, await askForCode(email));
    await Promise.all(Array.from({ length: 10 }, () => verify({ email, code: '0'.repeat(16) })));
    expect((await visitor.post('/auth/code/request', { email })).body.error.message).toMatch(/spare code/);

    server.clock.advance(55 * MINUTE);
    const code = await spareFor(email);
    expect((await verify({ email: 'another@example.com', code })).status).toBe(422);
    const answers = await Promise.all([1, 2].map(() => verify({ email, code })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect((await join(email)).user.email).toBe(email);
  });

  test('on guesses gains no further guess, and the next mail lets its owner in', async () => {
    const email = 'hammered@example.com';
    for (let guesses = 0; guesses < RATE_LIMITS.codeGuess.points; guesses += 5)
      await spoil(email, await askForCode(email));
    const { status, body } = await verify({ email, code: await askForCode(email) });
    expect([status, body.error.message]).toEqual([429, expect.stringMatching(/spare code/)]);
    expect((await verify({ email, code: await spareFor(email) })).status).toBe(200);
  });

  test('leaves no spare that outlives its hour, or the use of the code beside it', async () => {
    const [late, quick] = ['expired-spare@example.com', 'unused-spare@example.com'];
    for (let asked = 0; asked < RATE_LIMITS.codeRequest.points; asked++)
      for (const email of [late, quick]) await askForCode(email);
    expect((await verify({ email: quick, code: await codeSentTo(ctx, quick) })).status).toBe(200);
    expect((await verify({ email: quick, code: await spareFor(quick) })).status).toBe(422);
    server.clock.advance(61 * MINUTE);
    expect((await verify({ email: late, code: await spareFor(late) })).status).toBe(422);
  });

  test('by asking to verify it as their own does not stop its sign-in mails', async () => {
    const [stranger, email] = [await server.student(), 'besieged@students.unam.na'];
    for (let asked = 0; asked < RATE_LIMITS.codeRequest.points; asked++)
      expect((await stranger.post('/me/student-email/request', { email })).status).toBe(200);
    expect((await join(email)).user.email).toBe(email);
  });
});

describe('passwords', () => {
  test('a password signs in, however its accents were composed', async () => {
    await join('accents@example.com', 'caf\u00e9 in town');
    expect((await signIn(' Accents@example.com', 'cafe\u0301 in town')).body.token).toBeTypeOf('string');
    const [user] = await ctx.db.select().from(users).where(eq(users.email, 'accents@example.com'));
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('no reply tells whether an address has an account or a password', async () => {
    await join('with@example.com', PASSWORD);
    await join('without@example.com');
    const replies = [];
    for (const email of ['with@example.com', 'without@example.com', 'nobody@example.com']) {
      const answers = [
        await signIn(email, 'not the password'),
        await verify({ email, code: '123456' }),
        await visitor.post('/auth/code/request', { email }),
      ];
      replies.push(answers.map(({ status, body }) => ({ status, body })));
    }
    expect(replies[0][0]).toMatchObject({ status: 401, body: { error: { fields: { password: /match/ } } } });
    expect(replies).toEqual([replies[0], replies[0], replies[0]]);
  });

  test('only wrong tries count toward the limit, and a code lifts it', async () => {
    const email = 'locked@example.com';
    await join(email, PASSWORD);
    for (let n = 0; n <= RATE_LIMITS.signIn.points; n++) expect((await signIn(email, PASSWORD)).status).toBe(200);
    await Promise.all(Array.from({ length: RATE_LIMITS.signIn.points }, () => signIn(email, 'wrong')));
    expect((await signIn(email, PASSWORD)).status).toBe(429);
    await join(email);
    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });

  test('a reset ends other sessions and their sockets', async () => {
    const before = await server.student();
    const socket = await before.connect();
    const after = await join(before.email, PASSWORD);
    await expect.poll(() => socket.connected, { timeout: 10_000 }).toBe(false);
    expect([(await before.get('/me')).status, (await after.get('/me')).status]).toEqual([401, 200]);
  });

  test('the first password needs no proof; the next needs the current one or a code', async () => {
    const email = 'change@example.com';
    const [here, elsewhere] = [await join(email), await join(email)];
    const change = (body) => here.put('/me/password', { password: 'a second password', ...body });
    expect((await here.put('/me/password', { password: PASSWORD })).body.hasPassword).toBe(true);
    expect((await elsewhere.get('/me')).status).toBe(401);

    expect((await change({})).body.error.fields).toHaveProperty('currentPassword');
    expect((await change({ currentPassword: 'wrong' })).body.error.fields).toHaveProperty('currentPassword');
    expect((await change({ code: '123456' })).body.error.fields).toHaveProperty('code');
    expect((await change({ currentPassword: PASSWORD })).status).toBe(200);
    expect((await signIn(email, PASSWORD)).status).toBe(401);

    expect((await change({ code: await askForCode(email), password: 'a third password' })).status).toBe(200);
    expect((await signIn(email, 'a third password')).status).toBe(200);
  });

  test('a suspended student is told so, once they have proved who they are', async () => {
    const email = 'suspended@example.com';
    await join(email, PASSWORD);
    await ctx.db.update(users).set({ status: 'suspended' }).where(eq(users.email, email));
    expect((await signIn(email, 'wrong')).body.error.code).toBe('wrong_credentials');
    for (const { status, body } of [
      await signIn(email, PASSWORD),
      await verify({ email, code: await askForCode(email) }),
    ])
      expect([status, body.error.message]).toEqual([403, expect.stringMatching(/suspended.*help@example.com/)]);
  });
});

describe('sessions', () => {
  const signInFrom = (headers) =>
    visitor.fetch('/auth/sign-in', {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify({ email: 'web@example.com', password: PASSWORD }),
    });

  test('the web app gets a cookie and no token, and only when it asks from our own origin', async () => {
    await join('web@example.com', PASSWORD);
    expect((await signInFrom({})).headers.get('set-cookie')).toBeNull();
    expect((await signInFrom({ [COOKIE_SESSION_HEADER]: '1', origin: 'https://example.com' })).status).toBe(403);

    const response = await signInFrom({ [COOKIE_SESSION_HEADER]: '1', origin: server.url });
    expect(await response.json()).not.toHaveProperty('token');
    expect(response.headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
    const headers = { cookie: response.headers.get('set-cookie').split(';')[0] };
    expect((await (await visitor.fetch('/me', { headers })).json()).email).toBe('web@example.com');

    const other = await server.account();
    expect((await (await other.fetch('/me', { headers })).json()).id).toBe(other.id);

    const signedOut = await visitor.fetch('/auth/sign-out', { method: 'POST', headers });
    expect(signedOut.headers.get('set-cookie')).toMatch(/Expires=Thu, 01 Jan 1970/);
    expect((await visitor.fetch('/me', { headers })).status).toBe(401);
  });

  test('signing out ends that session and its socket, and no other', async () => {
    const phone = await server.student();
    const laptop = await join(phone.email);
    const socket = await phone.connect();
    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    await expect.poll(() => socket.connected, { timeout: 10_000 }).toBe(false);
    expect([(await phone.get('/me')).status, (await laptop.get('/me')).status]).toEqual([401, 200]);
  });
});

describe('the "Verified student" mark', () => {
  const moveTo = (client, handle, campusId) =>
    client.put('/me/profile', { displayName: 'Sample', handle, campusId, studyField: 'Law', year: 1 });

  async function confirm(student, email) {
    await student.post('/me/student-email/request', { email });
    return student.post('/me/student-email/verify', { email, code: await codeSentTo(ctx, email) });
  }

  test("comes with a student address, while the campus is that institution's", async () => {
    const student = await join('222000111@students.unam.na');
    expect((await moveTo(student, 'marked', 'unam-main')).body.verified).toBe(true);
    expect((await moveTo(student, 'marked', 'other')).body.verified).toBe(false);
  });

  test('can be earned later, by one account per mailbox', async () => {
    const [first, second] = [await server.student(), await server.student()];
    expect((await confirm(first, 'helvi@students.unam.na')).body.verified).toBe(true);
    expect((await confirm(second, 'helvi@students.unam.na')).status).toBe(409);
    expect((await confirm(second, 'helvi+2@students.unam.na')).status).toBe(409);
    expect((await join('helvi@students.unam.na')).user.studentEmail).toBeNull();
  });

  test('needs a student domain, and a code that this account asked for', async () => {
    const student = await server.student();
    const refused = await student.post('/me/student-email/request', { email: 'a@students.unam.na.example.com' });
    expect(refused.body.error.fields.email).toMatch(/student address/);

    const email = 'tomas@students.unam.na';
    await student.post('/me/student-email/request', { email });
    const code = await codeSentTo(ctx, email);
    expect((await (await server.student()).post('/me/student-email/verify', { email, code })).status).toBe(422);
    expect((await verify({ email, code })).status).toBe(422);
  });
});

test("anyone can read the operator's contact", async () => {
  expect((await visitor.get('/operator')).body).toEqual({ contact: 'help@example.com' });
});
