import { readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { missingTranslations } from '../mobile/locales/completeness';
import { runExpo } from './expo';

async function writeServiceWorker(outDir: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: outDir,
    globPatterns: ['**/*.{html,js,css,json,png,ico,woff2}'],
    // The default would leave out the fonts, whose path has `node_modules` in it.
    globIgnores: [],
    swDest: join(outDir, 'sw.js'),
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api(\/|$)/],
    // Safe, because the app is one script that an open page has already loaded.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(outDir: string): Promise<void> {
  const texts = (await readdir(outDir, { recursive: true })).filter((path) =>
    /\.(html|js|css|json)$/.test(path),
  );
  await Promise.all(
    texts.map(async (path) => {
      const content = await readFile(join(outDir, path));
      await writeFile(join(outDir, `${path}.br`), await promisify(brotliCompress)(content));
      await writeFile(join(outDir, `${path}.gz`), await promisify(gzip)(content));
    }),
  );
}

export async function buildWeb(outDir: string): Promise<void> {
  const missing = missingTranslations();
  if (missing.length > 0) throw new Error(`Missing translations:\n${missing.join('\n')}`);

  await runExpo(['export', '--platform', 'web', '--output-dir', resolve(outDir)]);
  await rm(join(outDir, 'metadata.json'), { force: true });
  await writeServiceWorker(outDir);
  await precompress(outDir);
}
