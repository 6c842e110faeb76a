import { isIPv6, type AddressInfo } from 'node:net';
import type { Context, Output } from './context';
import { openPostgres } from './db/postgres';
import { openSqlite } from './db/sqlite';
import { createApp, type App } from './http/app';
import { requestJobs } from './jobs';
import { createLive } from './live/live';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import { createLocalPushService, type PushService } from './push/pushService';
import type { Settings } from './settings';
import { createTasks } from './tasks';
import { SECOND, type Clock } from './time';

const JOB_INTERVAL = 10 * SECOND;
const GRACE_ON_STOP = 8 * SECOND;

export interface ServerOptions {
  settings: Settings;
  now: Clock;
  output: Output;
  /** The folder of the built web app. */
  webRoot?: string;
  /** Instead of the mail server in the settings. */
  mailer?: Mailer;
  /** Instead of the local push service. */
  push?: PushService;
}

export interface Server {
  app: App;
  context: Context;
  /** Resolves to the server's own address. */
  listen(): Promise<string>;
  /** Lets the calls that are under way finish. */
  close(): Promise<void>;
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const { settings, now, output } = options;
  const { storage, smtpUrl } = settings;
  const database = await (storage.engine === 'postgres'
    ? openPostgres(storage.connection)
    : openSqlite(storage.file));
  const live = createLive({ database, now, output, settings });
  const context: Context = {
    database,
    now,
    output,
    live,
    tasks: createTasks(output),
    mailer: options.mailer ?? (smtpUrl ? createSmtpMailer(smtpUrl, settings) : null),
    push: options.push ?? createLocalPushService(live, output),
    publicUrl: () => settings.publicUrl ?? ownUrl(),
  };
  const app = await createApp(context, settings, options.webRoot);
  live.attach(app.server);
  let port = settings.port;
  let jobTimer: NodeJS.Timeout | undefined;

  function ownUrl(): string {
    const host = isIPv6(settings.host) ? `[${settings.host}]` : settings.host;
    return `${settings.tls ? 'https' : 'http'}://${host}:${port}`;
  }

  async function listen(): Promise<string> {
    await app.listen({ host: settings.host, port });
    ({ port } = app.server.address() as AddressInfo);
    output.line(`Listening on ${ownUrl()}`);
    requestJobs(context);
    jobTimer = setInterval(() => requestJobs(context), JOB_INTERVAL).unref();
    return ownUrl();
  }

  async function close(): Promise<void> {
    clearInterval(jobTimer);
    live.dropConnections();
    // A kept-alive connection would stay open after its last reply.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_ON_STOP);
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
    await context.tasks.stop();
    await live.close();
    await database.close();
  }

  return { app, context, listen, close };
}
