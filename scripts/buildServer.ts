import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from '../package.json';
import { TEXTS } from '../server/src/locales';
import { missingTranslations } from '../server/src/locales/missing';

// Bundled CommonJS packages still call `require` for Node's own modules.
const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

/** Writes `janitorial.js`, which holds all but the native addons: the package's only dependencies. */
export async function buildServer(outDir: string): Promise<void> {
  const missing = missingTranslations(TEXTS);
  if (missing.length > 0) throw new Error(`Missing translations: ${missing.join(', ')}`);

  await build({
    entryPoints: [fileURLToPath(new URL('../server/src/cli.ts', import.meta.url))],
    outfile: join(outDir, 'janitorial.js'),
    bundle: true,
    platform: 'node',
    target: 'node20.19',
    format: 'esm',
    banner: { js: BANNER },
    external: Object.keys(manifest.dependencies),
    // Less to parse at start, with the names that a stack trace shows still there.
    minifyWhitespace: true,
    lineLimit: 200,
    logLevel: 'warning',
  });
}
