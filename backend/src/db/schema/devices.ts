import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { sessions, userRef } from './accounts.ts';

export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    userId: userRef(),
    /** However the session ends, the token stops belonging to the account. */
    sessionId: text().references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    platform: text().notNull(),
  },
  (t) => [index('device_tokens_user').on(t.userId), index('device_tokens_session').on(t.sessionId)],
);
