import { fileURLToPath } from 'node:url';
import type { Output } from './context';
import { backUp } from './db/backup';
import { createServer } from './server';
import { readSettings, readStorage } from './settings';
import { VERSION } from './version';

const HELP = `Usage: janitorial <command>

Commands
  start           Serve the API and the web app
  backup <file>   Copy the database, photos included, also while the server runs
  --help          Show this text
  --version       Show the version

Settings, as environment variables
  HOST, PORT            Where to listen (127.0.0.1, 8080)
  DATA_DIR              The folder of the SQLite database (./data)
  DATABASE_URL          Use PostgreSQL instead
  TLS_CERT, TLS_KEY     PEM files, to serve HTTPS
  TRUST_PROXY           Addresses of a proxy that ends TLS
  PUBLIC_URL            The https address that mails link to
  SMTP_URL, MAIL_FROM   The mail server and the sender
  RATE_LIMIT            Calls a minute per member (1200; 0 is no limit)`;

const output: Output = { line: console.log, error: console.error };

function fail(error: unknown): never {
  // A refused connection to a name with several addresses has a code but no message.
  const { message, code } = error as NodeJS.ErrnoException;
  output.error(message || String(code));
  process.exit(1);
}

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  const webRoot = fileURLToPath(new URL('web', import.meta.url));
  const server = await createServer({ settings, output, webRoot, now: () => new Date() });

  let stopping: Promise<void> | undefined;
  function stop(): void {
    stopping ??= server.close().then(() => process.exit(0), fail);
  }
  process.on('SIGTERM', stop).on('SIGINT', stop);

  await server.listen();
  const whereCodesGo = settings.smtpUrl ? 'comes by mail' : 'is printed here';
  output.line(
    `Open ${server.context.publicUrl()} and enter your e-mail address. The code ${whereCodesGo}.`,
  );
}

async function run(args: string[]): Promise<void> {
  const [command, file] = args;
  if (args.includes('--help') || args.includes('-h')) return output.line(HELP);
  if (command === '--version') return output.line(VERSION);
  if (command === 'start' && args.length === 1) return start();
  if (command === 'backup' && file && args.length === 2) {
    await backUp(readStorage(process.env), file);
    return output.line(`Backed up to ${file}`);
  }
  output.error(HELP);
  process.exitCode = 2;
}

run(process.argv.slice(2)).catch(fail);
