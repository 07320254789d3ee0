import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { userRef } from './accounts.ts';

export const deviceTokens = pgTable(
  'device_tokens',
  { token: text().primaryKey(), userId: userRef(), platform: text().notNull() },
  (t) => [index('device_tokens_user').on(t.userId)],
);
