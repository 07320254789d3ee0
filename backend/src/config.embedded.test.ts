import { expect, test } from 'vitest';
import { readConfig } from './config.ts';

const production = { NODE_ENV: 'production', SMTP_URL: 'smtps://mail.example.com' };

test('with no settings, or empty ones, it listens on loopback and trusts no proxy', () => {
  expect(readConfig({ PORT: ' ', DATABASE_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    databaseUrl: undefined,
    trustedProxies: [],
  });
});

test('lists are read as people type them', () => {
  const config = readConfig({
    MODERATOR_EMAILS: ' A@Example.com; b@example.com,',
    TRUST_PROXY: 'loopback, 10.0.0.0/8',
  });
  expect([...config.moderatorEmails]).toEqual(['a@example.com', 'b@example.com']);
  expect(config.trustedProxies).toEqual(['loopback', '10.0.0.0/8']);
});

test.each([
  [{ PORT: '70000' }, 'PORT must be a number'],
  [{ DATABASE_URL: 'mysql://host/db' }, 'DATABASE_URL must look like'],
  [{ MODERATOR_EMAILS: 'ndapewa' }, 'MODERATOR_EMAILS must be e-mail addresses'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be the addresses'],
  [{ TRUST_PROXY: '1' }, 'TRUST_PROXY must be the addresses'],
  [{ TRUST_PROXY: '0.0.0.0/0' }, 'TRUST_PROXY must be the addresses'],
  [{ NODE_ENV: 'production' }, 'SMTP_URL is required'],
  [{ ...production, SMTP_URL: 'smtp://mail.example.com?ignoreTLS=true' }, 'SMTP_URL may not have ignoreTLS=true'],
  [{ ...production, NODE_TLS_REJECT_UNAUTHORIZED: '0' }, 'NODE_TLS_REJECT_UNAUTHORIZED may not be 0'],
])('%o is refused', (env, message) => {
  expect(() => readConfig(env)).toThrow(message);
});
