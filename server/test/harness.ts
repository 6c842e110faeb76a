import type { Context } from '../src/context';
import { IN_MEMORY } from '../src/db/sqlite';
import type { App } from '../src/http/app';
import { requestJobs } from '../src/jobs';
import type { Mail } from '../src/mail/mailer';
import { createServer, type ServerOptions } from '../src/server';
import { readSettings } from '../src/settings';
import { driverOf, type Driver } from './client';
import { POSTGRES_URL, createPostgresDatabase } from './databases';

export * from './client';

export interface TestServerOptions extends Partial<
  Pick<ServerOptions, 'now' | 'webRoot' | 'push'>
> {
  /** Settings by their names. `RATE_LIMIT` is 0 unless given; `DATA_DIR` puts the database on disk. */
  env?: Record<string, string>;
  /** Gives the server a mailer that fills `mails`, and that fails if this throws. */
  onMail?(mail: Mail): void | Promise<void>;
  /** Runs before the server listens, to add hooks. */
  prepare?(app: App): void;
}

export interface TestServer extends Driver {
  url: string;
  app: App;
  context: Context;
  /** Standard output so far. */
  lines: string[];
  /** Standard error so far. */
  errors: string[];
  mails: Mail[];
  /** Waits for the pushes and mails that the calls so far have set off. */
  settle(): Promise<void>;
  /** Runs the periodic jobs now, and waits for them. */
  runJobs(): Promise<void>;
  close(): Promise<void>;
}

/** The real server in this process: in memory, or on PostgreSQL under `npm run test:postgres`. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { env = {}, onMail, prepare, now = () => new Date(), webRoot, push } = options;
  const hasOwnStorage = Boolean(env.DATA_DIR ?? env.DATABASE_URL);
  const DATABASE_URL =
    POSTGRES_URL && !hasOwnStorage ? await createPostgresDatabase(POSTGRES_URL) : undefined;
  const settings = readSettings({ PORT: '0', RATE_LIMIT: '0', DATABASE_URL, ...env });
  if (!hasOwnStorage && !DATABASE_URL) settings.storage = { engine: 'sqlite', file: IN_MEMORY };

  const lines: string[] = [];
  const errors: string[] = [];
  const mails: Mail[] = [];
  const output = { line: lines.push.bind(lines), error: errors.push.bind(errors) };
  const mailer = onMail && {
    async send(mail: Mail): Promise<void> {
      await onMail(mail);
      mails.push(mail);
    },
  };
  const server = await createServer({ settings, now, output, mailer, webRoot, push });
  const { app, context } = server;
  prepare?.(app);
  const url = await server.listen();
  await context.tasks.idle();

  async function takeCode(email: string): Promise<string> {
    const message = mailer
      ? mails.findLast(({ to, subject }) => to === email && /^\d{6} /.test(subject))?.subject
      : lines.findLast((line) => line.startsWith(`Sign-in code for ${email}: `))?.slice(-6);
    if (!message) throw new Error(`No code was sent to ${email}`);
    return message.slice(0, 6);
  }

  let closing: Promise<void> | undefined;
  return {
    ...driverOf(url, takeCode),
    url,
    app,
    context,
    lines,
    errors,
    mails,
    settle: context.tasks.idle,
    async runJobs() {
      await context.tasks.idle();
      requestJobs(context);
      await context.tasks.idle();
    },
    close: () => (closing ??= server.close()),
  };
}
