import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Set by `npm run test:postgres`. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function queryPostgres(url: string, text: string): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** Resolves to the URL of a new, empty database in the same cluster. */
export async function createPostgresDatabase(clusterUrl: string): Promise<string> {
  const url = new URL(clusterUrl);
  url.pathname = `test_${randomUUID().replaceAll('-', '')}`;
  await queryPostgres(clusterUrl, `create database ${url.pathname.slice(1)}`);
  return url.href;
}
