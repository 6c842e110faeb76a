import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { foundSchool, type School } from './school';
import { startServer, type RunningServer } from './server';
import { signIn } from './steps';

interface Fixtures {
  school: School;
  /** Fails the test if the app calls another host, throws, or breaks its content policy. */
  watch(context: BrowserContext): void;
  /** A phone of its own, not signed in. */
  newPhone(options?: BrowserContextOptions): Promise<Page>;
  /** A phone of its own, signed in through the app. */
  phoneOf(person: { email: string }, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures, { server: RunningServer }>({
  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  school: async ({ server }, provide) => provide(await foundSchool(server)),
  async watch({}, provide) {
    const faults: string[] = [];
    await provide((context) => {
      context.on('request', (request) => {
        if (!/^(blob:|data:|https?:\/\/127\.0\.0\.1:)/.test(request.url()))
          faults.push(`Called ${request.url()}`);
      });
      context.on('weberror', (fault) => faults.push(String(fault.error().stack ?? fault.error())));
      context.on('console', (message) => {
        if (/Content.Security.Policy/.test(message.text())) faults.push(message.text());
      });
    });
    expect(faults).toEqual([]);
  },
  async newPhone({ browser, watch }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({ permissions: ['camera'], ...options });
      contexts.push(context);
      watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  phoneOf: async ({ server, newPhone }, provide) =>
    provide(async ({ email }, options) => {
      const page = await newPhone(options);
      await signIn(page, server, email);
      return page;
    }),
});

export { expect };
