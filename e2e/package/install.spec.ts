import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import type { CaseDetail } from '@janitorial/domain';
import { foundSchool } from '../support/school';
import { startServer } from '../support/server';
import { makePhoto, report, signIn } from '../support/steps';

const CHECKOUT = fileURLToPath(new URL('../..', import.meta.url));

// What `npm run` hands down would make the inner npm act on this checkout.
const OWN_VARIABLE =
  /^(JANITORIAL_SKIP_PREPARE|BUILD_DIR|npm_config_(local_prefix|allow_scripts))$/i;
const USER_ENV = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !OWN_VARIABLE.test(name)),
);

async function run(cwd: string, program: string, ...args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, { cwd, env: USER_ENV });
  return stdout.trim();
}

const SOURCES: Record<string, (folder: string) => Promise<string>> = {
  async 'npm pack'(folder) {
    const printed = await run(CHECKOUT, 'npm', 'pack', '--pack-destination', folder);
    return join(folder, printed.split('\n').at(-1) ?? '');
  },
  // This installs the last commit, not the work tree.
  git: async () => `git+${pathToFileURL(CHECKOUT).href.replace(/\/$/, '')}`,
};

let folder = '';
test.beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'janitorial-package-'));
});
test.afterEach(() => rm(folder, { recursive: true, force: true }));

for (const [name, sourceIn] of Object.entries(SOURCES)) {
  test(`installed from ${name}, it takes a report with a photo`, async ({ page }) => {
    const manifest = { private: true, allowScripts: { 'better-sqlite3': true } };
    await writeFile(join(folder, 'package.json'), JSON.stringify(manifest));
    await run(folder, 'npm', 'install', await sourceIn(folder));

    const installed = await readdir(join(folder, 'node_modules'));
    expect(installed.filter((item) => /expo|react|metro/.test(item))).toEqual([]);
    const command = join(folder, 'node_modules/.bin/janitorial');
    const { version } = JSON.parse(await readFile(join(CHECKOUT, 'package.json'), 'utf8'));
    expect(await run(folder, command, '--version')).toBe(version);
    expect(await run(folder, command, '--help')).toContain('backup <file>');

    const server = await startServer({ entry: command, env: { DATA_DIR: join(folder, 'data') } });
    try {
      const school = await foundSchool(server);
      const reporter = await school.add('reporter', 'reporter');
      await signIn(page, server, reporter.email);
      const id = await report(page, { title: 'Leaking tap', photos: [await makePhoto()] });
      const arrived = (): Promise<CaseDetail | null> =>
        school.admin.call('GET', `/cases/${id}`).catch(() => null);
      await expect.poll(arrived).toMatchObject({ status: 'open', photos: [{ width: 1600 }] });

      await run(folder, command, 'backup', 'copy.sqlite');
      expect(existsSync(join(folder, 'copy.sqlite'))).toBe(true);
    } finally {
      await server.stop();
    }
  });
}
