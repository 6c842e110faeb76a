// Builds the server and the web app, each only when its sources have changed.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const OUT_DIR = process.env.BUILD_DIR ?? 'dist';
const COMMON_SOURCES = ['package.json', 'package-lock.json', 'domain/src'];
const NO_SOURCE = /^(node_modules|test|android|ios|\..*)$|\.test\.tsx?$/;

function filesAt(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NO_SOURCE.test(name))
    .sort()
    .flatMap((name) => filesAt(join(path, name)));
}

async function buildIfStale(
  name: string,
  product: string,
  sources: string[],
  build: () => Promise<void>,
): Promise<void> {
  const hash = createHash('sha256');
  for (const file of [...COMMON_SOURCES, ...sources].filter(existsSync).flatMap(filesAt))
    hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  const stamp = join(OUT_DIR, `.${name}.built`);
  if (
    existsSync(join(OUT_DIR, product)) &&
    existsSync(stamp) &&
    readFileSync(stamp, 'utf8') === fingerprint
  )
    return;

  console.log(`Building the ${name}…`);
  await build();
  writeFileSync(stamp, fingerprint);
}

// The builders are loaded only when needed, which keeps an ordinary start quick.
await buildIfStale('server', 'janitorial.js', ['server', 'scripts/buildServer.ts'], async () =>
  (await import('./buildServer')).buildServer(OUT_DIR),
);
await buildIfStale('app', 'web/sw.js', ['mobile', 'scripts/buildWeb.ts'], async () =>
  (await import('./buildWeb')).buildWeb(join(OUT_DIR, 'web')),
);
