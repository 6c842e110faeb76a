import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const common = { testTimeout: 30_000, hookTimeout: 30_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { ...common, name: 'domain', include: ['domain/**/*.test.ts'] } },
      { test: { ...common, name: 'server', include: ['server/**/*.test.ts'] } },
      {
        resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
        // Screens are `.test.tsx` and run under Jest.
        test: { ...common, name: 'device', include: ['mobile/**/*.test.ts'] },
      },
    ],
  },
});
