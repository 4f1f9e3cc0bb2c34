import path from 'node:path';
import { z } from 'zod';

const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));
const webAddress = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const proxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  DATABASE_PATH: z.string().default('data/punchline.db'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Punchline <punchline@localhost>'),
  PUBLIC_URL: webAddress.optional(),
  TRUST_PROXY: z
    .union(
      [z.coerce.number().int().min(0), commaList.pipe(z.array(proxyAddress))],
      'Give the number of proxies, or their addresses, such as loopback',
    )
    .default(0),
  ALLOWED_ORIGINS: commaList.pipe(z.array(webAddress)).default([]),
  SIGNUP: z.enum(['first', 'open']).default('first'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(600),
  BACKUP_DIR: z.string().optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

/** A reason not to start that the person running the server can put right. */
export class StartupError extends Error {}

export function readSettings(environment) {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const causes = error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
    throw new StartupError(`These settings are not valid:\n${causes.join('\n')}`);
  }
  return {
    host: data.HOST,
    port: data.PORT,
    databasePath: data.DATABASE_PATH,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL,
    trustProxy: data.TRUST_PROXY,
    allowedOrigins: data.ALLOWED_ORIGINS,
    signup: data.SIGNUP,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    backupDir: data.BACKUP_DIR ?? path.join(path.dirname(data.DATABASE_PATH), 'backups'),
    logLevel: data.LOG_LEVEL,
  };
}
