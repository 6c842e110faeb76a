import { once, setMaxListeners } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { issueCode } from '../../../server/src/auth/codes';
import { startTestServer } from '../../../server/test/harness';
import { FakeClock } from './clock';
import type { Message, Reply } from './network';

// A session's abort signal has many listeners, which only Node takes for a leak.
setMaxListeners(100);

const DAY = 24 * 3_600_000;

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** The real server on a fake clock. Worlds use it one after another. */
export async function startBackend() {
  let clock = new FakeClock(Date.parse('2027-03-01T08:00:00Z'));
  // The server's time always moves a little, so that its records keep their order.
  let readings = 0;
  const now = () => new Date(clock.now() + readings++);
  const server = await startTestServer({ now });
  let idCount = 0;

  return {
    server,
    close: server.close,
    newId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    /** A day later. The timers of the old clock never run. */
    newClock() {
      clock = new FakeClock(clock.now() + DAY);
      readings = 0;
      return clock;
    },
    /** A sign-in code that counts against no quota. */
    newCodeFor: (email: string) =>
      server.context.database.write(({ db }) => issueCode(db, email, now())),
    async serve({ url, payload, ...options }: Message): Promise<Reply> {
      const call = request(server.url + url, options).end(payload);
      const [reply] = (await once(call, 'response')) as [IncomingMessage];
      const headers = reply.headers as Reply['headers'];
      return { status: reply.statusCode!, headers, body: Buffer.concat(await reply.toArray()) };
    },
  };
}
