import { test } from 'vitest';
import type { App } from './app';
import { startBackend, type Backend } from './backend';
import { World } from './world';

export const SECOND = 1_000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

interface Fixtures {
  backend: Backend;
  world: World;
  /** A reporter, a janitor and an administrator, each signed in on a phone of their own. */
  anna: App;
  maria: App;
  head: App;
}

/** Gives each test a school of its own on the real server. */
export const it = test.extend<Fixtures>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: 'file' },
  ],
  world: async ({ backend }, provide) => {
    const world = await World.create(backend);
    await provide(world);
    await world.settle();
  },
  anna: async ({ world }, provide) => provide(await world.signedIn(world.school.anna)),
  maria: async ({ world }, provide) => provide(await world.signedIn(world.school.maria)),
  head: async ({ world }, provide) => provide(await world.signedIn(world.school.head)),
});
