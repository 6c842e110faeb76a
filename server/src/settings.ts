import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import type { ClientConfig } from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import * as z from 'zod';
import { isLoopback } from './addresses';
import { sqliteFileIn } from './db/sqlite';

export type Storage =
  | { engine: 'sqlite'; file: string }
  | { engine: 'postgres'; url: string; connection: ClientConfig };

export interface Settings {
  host: string;
  port: number;
  storage: Storage;
  tls?: { cert: Buffer; key: Buffer };
  trustedProxies: string[];
  publicUrl?: string;
  smtpUrl?: URL;
  mailFrom?: string;
  /** Calls a minute per member. Zero turns the limit off. */
  rateLimit: number;
  devOrigin?: string;
}

type Environment = Record<string, string | undefined>;

/** A setting that `read` turns into its value, or refuses by throwing. */
function parsedBy<Value>(read: (text: string) => Value): z.ZodType<Value | undefined> {
  return z
    .string()
    .transform((text, context) => {
      try {
        return read(text);
      } catch (error) {
        context.addIssue({ code: 'custom', message: (error as Error).message });
        return z.NEVER;
      }
    })
    .optional();
}

function urlOf(text: string, protocols: string[]): URL {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url?.hostname && protocols.includes(url.protocol)) return url;
  throw new Error(`must be an address that starts with ${protocols.join('// or ')}//`);
}

function readPublicUrl(text: string): string {
  const url = urlOf(text, ['https:', 'http:']);
  if (url.protocol === 'http:' && !isLoopback(url.hostname)) throw new Error('must use https');
  return url.origin + url.pathname.replace(/\/$/, '');
}

function readDevOrigin(text: string): string {
  const url = urlOf(text, ['http:', 'https:']);
  if (!isLoopback(url.hostname)) throw new Error('must be on loopback');
  return url.origin;
}

function readDatabaseUrl(url: string): Storage {
  if (!/^postgres(ql)?:\/\//.test(url)) throw new Error('must start with postgres://');
  const config = parseIntoClientConfig(url);
  const host = config.host || 'localhost';
  if (host.startsWith('/') || isLoopback(host)) {
    return { engine: 'postgres', url, connection: { ...config, host } };
  }
  const ssl = typeof config.ssl === 'object' ? config.ssl : {};
  if (config.ssl === false || ssl.rejectUnauthorized === false || ssl.checkServerIdentity) {
    throw new Error('needs verified TLS (sslmode=verify-full) unless it is on loopback');
  }
  const verified = { ...ssl, rejectUnauthorized: true };
  return { engine: 'postgres', url, connection: { ...config, host, ssl: verified } };
}

const wholeNumber = (max: number): z.ZodType<number, string> =>
  z.string().regex(/^\d+$/, 'must be a whole number').transform(Number).pipe(z.int().max(max));

const ipRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be IP addresses or ranges, with commas between',
});

const storageSchema = z.object({
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: parsedBy(readDatabaseUrl),
});

const environmentSchema = storageSchema
  .extend({
    HOST: z
      .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
      .default('127.0.0.1'),
    PORT: wholeNumber(65_535).default(8080),
    TLS_CERT: parsedBy((path) => readFileSync(path)),
    TLS_KEY: parsedBy((path) => readFileSync(path)),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(',').map((range) => range.trim()))
      .pipe(z.array(ipRange))
      .default([]),
    PUBLIC_URL: parsedBy(readPublicUrl),
    SMTP_URL: parsedBy((text) => urlOf(text, ['smtp:', 'smtps:'])),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
    RATE_LIMIT: wholeNumber(1e9).default(1200),
    DEV_ORIGIN: parsedBy(readDevOrigin),
  })
  .superRefine((env, context) => {
    const refuse = (name: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    const isProxied = env.TRUST_PROXY.length > 0;
    const isExposed = !isLoopback(env.HOST);

    if (env.TLS_CERT && !env.TLS_KEY) refuse('TLS_KEY', 'is needed with TLS_CERT');
    if (env.TLS_KEY && !env.TLS_CERT) refuse('TLS_CERT', 'is needed with TLS_KEY');
    if (env.TLS_CERT && env.TLS_KEY) {
      try {
        createSecureContext({ cert: env.TLS_CERT, key: env.TLS_KEY });
      } catch {
        refuse('TLS_CERT', 'must be a PEM certificate whose key is in TLS_KEY');
      }
    }
    if (isExposed && !env.TLS_CERT && !isProxied) {
      refuse('HOST', 'is not loopback, so set TLS_CERT and TLS_KEY, or TRUST_PROXY');
    }
    if ((isExposed || isProxied) && !env.SMTP_URL) {
      refuse('SMTP_URL', 'is needed to mail sign-in codes when others can reach the server');
    }
  });

function parse<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const faults = error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error(faults.join('\n'));
}

function storageOf(env: z.infer<typeof storageSchema>): Storage {
  return env.DATABASE_URL ?? { engine: 'sqlite', file: sqliteFileIn(env.DATA_DIR) };
}

export function readStorage(environment: Environment): Storage {
  return storageOf(parse(storageSchema, environment));
}

/** Throws with a line for each bad setting. An empty value counts as unset. */
export function readSettings(environment: Environment): Settings {
  const env = parse(environmentSchema, environment);
  return {
    host: env.HOST,
    port: env.PORT,
    storage: storageOf(env),
    tls: env.TLS_CERT && env.TLS_KEY && { cert: env.TLS_CERT, key: env.TLS_KEY },
    trustedProxies: env.TRUST_PROXY,
    publicUrl: env.PUBLIC_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    rateLimit: env.RATE_LIMIT,
    devOrigin: env.DEV_ORIGIN,
  };
}
