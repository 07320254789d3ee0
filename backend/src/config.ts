import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from './errors.ts';

const portMessage = 'must be a number from 0 to 65535';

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
    .transform((list) =>
      list
        .toLowerCase()
        .split(/[\s,;]+/)
        .filter(Boolean),
    )
    .pipe(z.array(z.email('must be e-mail addresses separated by commas'))),
  OPERATOR_CONTACT: z.string().optional(),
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
  logLevel: string;
}

export function readConfig(env: NodeJS.ProcessEnv): Config {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error)
    throw new OperatorError(error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join('; '));

  const production = data.NODE_ENV === 'production';
  if (production && !data.SMTP_URL) throw new OperatorError('SMTP_URL is required when NODE_ENV is production');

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
    logLevel: data.LOG_LEVEL ?? (production ? 'info' : 'warn'),
  };
}
