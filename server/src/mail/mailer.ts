import { createTransport } from 'nodemailer';
import { isLoopback, withoutBrackets } from '../addresses';
import type { Settings } from '../settings';
import { SECOND } from '../time';

/** Plain text only, so what users wrote can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Shorter than the app waits for a sign-in code.
const TIMEOUT = 10 * SECOND;

/** Whether the mail server refused the recipient in a way that no retry will change. */
export function isRefusedForGood(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

export function createSmtpMailer(
  url: URL,
  { mailFrom, publicUrl = 'https://localhost' }: Pick<Settings, 'mailFrom' | 'publicUrl'>,
): Mailer {
  const secure = url.protocol === 'smtps:';
  const isLocal = isLoopback(url.hostname);
  const credentials = {
    user: decodeURIComponent(url.username),
    pass: decodeURIComponent(url.password),
  };
  // Built by hand, because nodemailer lets a URL's query switch TLS off.
  const transport = createTransport({
    host: withoutBrackets(url.hostname),
    port: Number(url.port) || (secure ? 465 : 587),
    auth: url.username ? credentials : undefined,
    secure,
    requireTLS: !isLocal,
    // A relay on this machine seldom has a certificate that names it.
    tls: { rejectUnauthorized: !isLocal },
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  const from = mailFrom ?? `janitorial@${new URL(publicUrl).hostname}`;

  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from, headers: { 'Auto-Submitted': 'auto-generated' } });
    },
  };
}
