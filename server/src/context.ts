import type { Database } from './db/database';
import type { Live } from './live/live';
import type { Mailer } from './mail/mailer';
import type { PushService } from './push/pushService';
import type { Tasks } from './tasks';
import type { Clock } from './time';

export interface Output {
  /** One line of standard output. */
  line(text: string): void;
  error(text: string): void;
}

/** Everything that routes and jobs reach the outside through. */
export interface Context {
  database: Database;
  now: Clock;
  output: Output;
  /** Null without `SMTP_URL`. */
  mailer: Mailer | null;
  push: PushService;
  live: Live;
  tasks: Tasks;
  /** The address that mails link to. */
  publicUrl(): string;
}
