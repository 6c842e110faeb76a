import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { CasePage, Me } from '@janitorial/domain';
import { errorBodySchema } from '@janitorial/domain/schemas';
import { io, type ManagerOptions } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import type * as z from 'zod';
import type { App } from '../src/http/app';
import { startTestServer, type Client, type TestServerOptions } from './harness';

export function fakeClock(start = '2030-03-04T08:00:00.000Z') {
  let time = Date.parse(start);
  return { now: () => new Date(time), advance: (milliseconds: number) => (time += milliseconds) };
}

/** Notes each JSON reply that has a field more, or less, than its route's schema. */
function watchReplies(app: App, faults: string[]) {
  app.addHook('onSend', async (request, reply, payload) => {
    const isJson = String(reply.getHeader('content-type')).startsWith('application/json');
    if (!isJson || !request.url.startsWith('/api/')) return;
    const schemas = request.routeOptions.schema?.response as Record<number, z.ZodType>;
    const schema = reply.statusCode >= 400 ? errorBodySchema : schemas[reply.statusCode];
    const body: unknown = JSON.parse(String(payload));
    if (reply.statusCode === 500 || !isDeepStrictEqual(schema?.safeParse(body).data, body)) {
      faults.push(`${request.method} ${request.url}: ${reply.statusCode} ${String(payload)}`);
    }
  });
}

/** A server for this test, on a clock that moves only when told. Every reply is checked. */
export async function givenServer(options: TestServerOptions = {}) {
  const clock = fakeClock();
  const faults: string[] = [];
  const server = await startTestServer({
    now: clock.now,
    prepare: (app) => watchReplies(app, faults),
    ...options,
  });
  onTestFinished(async () => {
    await server.close();
    expect(faults, server.errors.join('\n')).toEqual([]);
  });
  return { server, clock };
}

export async function givenSchool(options?: TestServerOptions) {
  const { server, clock } = await givenServer(options);
  const school = await server.foundSchool();
  const janitor = await school.join('janitor');
  const reporter = await school.join('reporter');
  return { server, clock, school, admin: school.admin, site: school.site, janitor, reporter };
}

export function givenFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'janitorial-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const meOf = (client: Client) => client.ok<Me>('GET', '/me');

/** Follows the cursors to the end. */
export async function listAll(client: Client, query = 'limit=200') {
  const items: CasePage['items'] = [];
  let cursor: string | null = null;
  do {
    const after: string = cursor ? `&cursor=${cursor}` : '';
    const page = await client.ok<CasePage>('GET', `/cases?${query}${after}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** An open app. It acknowledges every push. */
export async function givenSocket(url: string, token: unknown, options?: Partial<ManagerOptions>) {
  const socket = io(url, {
    path: '/api/socket',
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
    ...options,
  });
  onTestFinished(() => void socket.close());
  const heard: [event: string, payload?: unknown][] = [];
  socket.onAny((event: string, payload?: unknown, acknowledge?: () => void) => {
    heard.push([event, payload]);
    acknowledge?.();
  });
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  const payloadsOf = (name: string) =>
    heard.filter(([event]) => event === name).map(([, payload]) => payload);
  return { socket, heard, payloadsOf };
}
