import path from 'node:path';
import proxyAddr from '@fastify/proxy-addr';
import { z } from 'zod';
import { OperatorError } from './errors.ts';

const portMessage = 'must be a number from 0 to 65535';

const proxyMessage = 'must be the addresses or ranges of your proxies, such as 127.0.0.1 or 10.0.0.0/8';

const splitList = (list: string): string[] =>
  list
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean);

/** Trusting every address, or a count of hops, would let any caller choose the address that it is limited by. */
function isProxyRange(range: string): boolean {
  try {
    proxyAddr.compile(range);
    return !/^\d+$/.test(range);
  } catch {
    return false;
  }
}

const settings = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number(portMessage).int(portMessage).min(0, portMessage).max(65_535, portMessage).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must look like postgres://user:password@host/database' })
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtp://user:password@host:587' }).optional(),
  MAIL_FROM: z.string().default('Student Social <no-reply@localhost>'),
  MODERATOR_EMAILS: z
    .string()
    .default('')
    .transform(splitList)
    .pipe(z.array(z.email('must be e-mail addresses separated by commas'))),
  OPERATOR_CONTACT: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .default('')
    .transform(splitList)
    .refine((ranges) => ranges.every(isProxyRange), proxyMessage),
  SENTRY_DSN: z.url({ protocol: /^https?$/, error: 'must look like https://key@host/project' }).optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug')
    .optional(),
});

export interface Config {
  production: boolean;
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  smtpUrl: string | undefined;
  mailFrom: string;
  moderatorEmails: ReadonlySet<string>;
  operatorContact: string | undefined;
  trustedProxies: string[];
  sentryDsn: string | undefined;
  logLevel: string;
}

const UNSAFE_SMTP_OPTION = /[?&](tls\.rejectUnauthorized=false|ignoreTLS=true|debug=true)/i;

function assertSafeForProduction({ SMTP_URL, NODE_TLS_REJECT_UNAUTHORIZED }: NodeJS.ProcessEnv): void {
  const unsafeOption = SMTP_URL?.match(UNSAFE_SMTP_OPTION)?.[1];
  const problems = [
    !SMTP_URL?.trim() && 'SMTP_URL is required',
    unsafeOption && `SMTP_URL may not have ${unsafeOption}`,
    NODE_TLS_REJECT_UNAUTHORIZED === '0' && 'NODE_TLS_REJECT_UNAUTHORIZED may not be 0',
  ].filter(Boolean);
  if (problems.length > 0) throw new OperatorError(`${problems.join(' and ')} when NODE_ENV is production`);
}

export function readConfig(env: NodeJS.ProcessEnv): Config {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error)
    throw new OperatorError(error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join('; '));

  const production = data.NODE_ENV === 'production';
  if (production) assertSafeForProduction(env);

  return {
    production,
    port: data.PORT,
    host: data.HOST,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    moderatorEmails: new Set(data.MODERATOR_EMAILS),
    operatorContact: data.OPERATOR_CONTACT,
    trustedProxies: data.TRUST_PROXY,
    sentryDsn: data.SENTRY_DSN,
    logLevel: data.LOG_LEVEL ?? (production ? 'info' : 'warn'),
  };
}
