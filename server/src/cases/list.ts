import type { CaseQuery, Member } from '@janitorial/domain';
import type { CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';
import { memberOf, type Caller } from '../auth/access';
import type { Db } from '../db/database';
import { encodeCursor } from './cursor';
import { hasNarrowDayRange } from './dayRange';
import { compilePageQuery, type PageEntry } from './pageQuery';
import { findCases } from './queries';

interface EncodedCase {
  updatedAt: string;
  namesVersion: number | null;
  json: Uint8Array;
}

/** Resolves to a `CasePage` as JSON. */
export type CaseLister = (caller: Caller, query: CaseQuery) => Promise<Buffer>;

const encoder = new TextEncoder();
const OPENING = encoder.encode('{"items":[');
const COMMA = encoder.encode(',');

/**
 * Each call asks the database which cases are on the page. Only a case's JSON is reused, and only
 * while its `updatedAt` and its organization's `namesVersion` are those just read, so no instance
 * can serve a stale one.
 */
export function createCaseLister(db: Db): CaseLister {
  const queries = new LRUCache<string, { compiled: CompiledQuery<PageEntry> | null }>({ max: 500 });
  const encodedCases = new LRUCache<string, EncodedCase>({
    maxSize: 8 * 1024 * 1024,
    sizeCalculation: ({ json }) => json.length,
  });

  async function findEntries(member: Member, asked: CaseQuery): Promise<PageEntry[]> {
    const query = { ...asked, isByDay: await hasNarrowDayRange(db, member.orgId, asked) };
    const key = JSON.stringify([member.id, member.version, query]);
    const known = queries.get(key) ?? { compiled: compilePageQuery(db, member, query) };
    queries.set(key, known);
    return known.compiled ? (await db.executeQuery(known.compiled)).rows : [];
  }

  async function encode(page: PageEntry[], namesVersion: number | null): Promise<Uint8Array[]> {
    const items = page.map(({ id, updatedAt }) => {
      const known = encodedCases.get(id);
      const isCurrent = known?.updatedAt === updatedAt && known.namesVersion === namesVersion;
      return isCurrent ? known.json : undefined;
    });
    const ids = page.map(({ id }) => id);
    const missing = ids.filter((_id, index) => !items[index]);
    for (const subject of await findCases(db, missing)) {
      const json = encoder.encode(JSON.stringify(subject));
      encodedCases.set(subject.id, { updatedAt: subject.updatedAt, namesVersion, json });
      items[ids.indexOf(subject.id)] = json;
    }
    return items.filter((json) => json !== undefined);
  }

  return async (caller, query) => {
    const entries = await findEntries(memberOf(caller), query);
    const page = entries.slice(0, query.limit);
    const last = entries.length > page.length ? page.at(-1) : undefined;
    const nextCursor = JSON.stringify(last ? encodeCursor(last) : null);

    const pieces: Uint8Array[] = [OPENING];
    for (const json of await encode(page, caller.session.namesVersion)) {
      if (pieces.length > 1) pieces.push(COMMA);
      pieces.push(json);
    }
    return Buffer.concat([...pieces, Buffer.from(`],"nextCursor":${nextCursor}}`)]);
  };
}
