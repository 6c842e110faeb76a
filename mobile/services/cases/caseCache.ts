import type { Case, CaseDetail, Photo } from '@janitorial/domain';
import { shallowEqual } from 'react-redux';
import { failureCodeOf } from '../api/failure';
import type { MemberContext } from '../context';
import { entriesDropped, entriesStored, photoArrived, type CaseEntry } from '../store/casesSlice';
import { inBackground } from '../tasks';

export interface CaseCache {
  entry(id: string): CaseEntry | undefined;
  /** Marks the moment before a call, so that its reply can be told from later news. */
  mark(): number;
  receive(records: (Case | CaseDetail)[], askedAt: number): void;
  receivePhoto(photo: Photo): void;
  isConfirmedSince(id: string, since: number): boolean;
  /** Drops the cases that no reply has named since the mark. */
  dropUnconfirmed(since: number): void;
  /** Fetches a case whole. One that is no longer the member's to see is dropped. */
  load(id: string): Promise<void>;
}

function entryOf(record: Case | CaseDetail, known: CaseEntry | undefined): CaseEntry {
  if (!('events' in record)) {
    if (known && shallowEqual(known.summary, record)) return known;
    return { summary: record, timeline: known?.timeline ?? null };
  }
  const { events, photos, ...summary } = record;
  return { summary, timeline: { events, photos, updatedAt: record.updatedAt } };
}

function isAheadOf({ timeline }: CaseEntry, known: CaseEntry | undefined): boolean {
  if (!timeline || (known && timeline.updatedAt < known.summary.updatedAt)) return false;
  return (
    timeline.updatedAt !== known?.timeline?.updatedAt ||
    timeline.photos.length > known.timeline.photos.length
  );
}

export function createCaseCache({ api, store, storage, onClose }: MemberContext): CaseCache {
  const confirmedAt = new Map<string, number>();
  let lastMark = 0;
  const mark = (): number => ++lastMark;
  const entry = (id: string): CaseEntry | undefined => store.getState().cases.entries[id];
  const isConfirmedSince = (id: string, since: number): boolean =>
    (confirmedAt.get(id) ?? 0) > since;

  // An older state in a fresh reply is believed: the server may have been restored from a backup.
  function isOvertaken(record: Case | CaseDetail, askedAt: number): boolean {
    const known = entry(record.id);
    if (!known || !isConfirmedSince(record.id, askedAt)) return false;
    if (record.updatedAt !== known.summary.updatedAt)
      return record.updatedAt < known.summary.updatedAt;
    return known.timeline?.updatedAt === record.updatedAt;
  }

  function receive(records: (Case | CaseDetail)[], askedAt: number): void {
    const changed = records
      .filter((record) => !isOvertaken(record, askedAt))
      .map((record) => entryOf(record, entry(record.id)))
      .filter((next) => next !== entry(next.summary.id));
    for (const { id } of records) confirmedAt.set(id, mark());
    if (changed.length > 0) store.dispatch(entriesStored(changed));
  }

  function drop(ids: string[], since: number): void {
    const unconfirmed = ids.filter((id) => entry(id) && !isConfirmedSince(id, since));
    unconfirmed.forEach((id) => confirmedAt.delete(id));
    if (unconfirmed.length > 0) store.dispatch(entriesDropped(unconfirmed));
  }

  // The tab that sends an item gets the reply. Without it, the case would vanish from this one.
  async function followSender(ids: string[]): Promise<void> {
    const queuedIds = new Set(store.getState().outbox.items.map(({ caseId }) => caseId));
    const stored = await storage.cachedCases.read(ids.filter((id) => queuedIds.has(id)));
    const ahead = [...stored.values()].filter((next) => isAheadOf(next, entry(next.summary.id)));
    for (const { summary } of ahead) confirmedAt.set(summary.id, mark());
    if (ahead.length > 0) store.dispatch(entriesStored(ahead));
  }

  onClose(storage.cachedCases.onOutsideChange((ids) => inBackground(followSender(ids))));
  return {
    entry,
    mark,
    isConfirmedSince,
    receive,
    receivePhoto(photo) {
      confirmedAt.set(photo.caseId, mark());
      store.dispatch(photoArrived(photo));
    },
    dropUnconfirmed: (since) => drop(Object.keys(store.getState().cases.entries), since),
    async load(id) {
      const askedAt = mark();
      try {
        receive([await api.caseDetail(id)], askedAt);
      } catch (error) {
        if (failureCodeOf(error) === 'not_found') drop([id], askedAt);
        throw error;
      }
    },
  };
}
