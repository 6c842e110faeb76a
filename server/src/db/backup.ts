import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import Sqlite from 'better-sqlite3';
import type { Storage } from '../settings';

function copySqlite(source: string, target: string): void {
  if (!existsSync(source)) throw new Error(`There is no database at ${source}. Check DATA_DIR.`);
  const sqlite = new Sqlite(source, { readonly: true });
  try {
    sqlite.prepare('vacuum into ?').run(target);
  } finally {
    sqlite.close();
  }
}

async function dumpPostgres(
  { url, connection }: Extract<Storage, { engine: 'postgres' }>,
  target: string,
): Promise<void> {
  // Other users of the machine can read arguments, so the password goes by the environment.
  const address = url.replace(/^([^/]+\/\/[^:@/]*):[^/]*@/, '$1@');
  const env = {
    ...process.env,
    ...(typeof connection.password === 'string' && { PGPASSWORD: connection.password }),
    ...(connection.ssl && { PGSSLMODE: 'verify-full' }),
  };
  const options = ['--format=custom', '--no-owner', '--no-password', `--file=${target}`];
  try {
    await promisify(execFile)('pg_dump', [...options, `--dbname=${address}`], { env });
  } catch (error) {
    const { code, stderr } = error as { code?: unknown; stderr?: string };
    const missing = "A PostgreSQL backup needs pg_dump, from PostgreSQL's client package.";
    throw new Error(code === 'ENOENT' ? missing : stderr?.trim());
  }
}

/** Writes a consistent copy while the server runs. The file appears only once it is whole. */
export async function backUp(storage: Storage, target: string): Promise<void> {
  if (existsSync(target)) throw new Error(`${target} exists. Choose another name.`);
  const partial = `${target}.${process.pid}.partial`;
  const file = await open(partial, 'wx', 0o600);
  try {
    if (storage.engine === 'postgres') await dumpPostgres(storage, partial);
    else copySqlite(storage.file, partial);
    await file.sync();
    await rename(partial, target);
  } finally {
    await file.close();
    await rm(partial, { force: true });
  }
}
