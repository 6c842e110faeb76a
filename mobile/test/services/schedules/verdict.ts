import type { CaseDetail } from '@janitorial/domain';
import { expect } from 'vitest';
import { textOf, type OutboxItem } from '../../../services/outbox/items';
import type { App } from '../app';
import { jpegOf } from '../photos';
import type { Deed } from './deeds';

export type Outcome = 'applied' | 'shown' | 'discarded' | 'neverPromised';

const isOf = (app: App) => (deed: Deed) =>
  deed.phone === app.phone && deed.authorId === app.workspace.memberId;

/** At any moment: a member sees only their own items, and nothing twice. */
export function checkScreen(app: App, deeds: Deed[]) {
  const own = deeds.filter(isOf(app));
  for (const { id } of app.items) expect(own.map((deed) => deed.id)).toContain(id);
  for (const caseId of new Set(own.map((deed) => deed.caseId))) {
    const { events = [], photos = [] } = app.view(caseId) ?? {};
    const ids = [...events, ...photos].map(({ id }) => id);
    expect(ids).toEqual([...new Set(ids)]);
  }
}

/** On a sound network, all that is left waits for the user, behind a refusal. */
export function checkNothingIsStalled(items: OutboxItem[]) {
  for (const { caseId } of items) {
    const first = items.find((item) => item.caseId === caseId)!;
    expect(first, 'the first item of a case').toMatchObject({ state: 'refused' });
    expect(['version_conflict', 'chain_broken', 'location_archived', 'not_found']).toContain(
      first.lastError,
    );
  }
}

function checkShown(deed: Deed, item: OutboxItem) {
  const text = item.kind === 'report' ? item.payload.title : textOf(item);
  expect(text).toBe(deed.text ?? '');
  const files = item.photos.map(({ path }) => deed.phone.disk.files.get(path));
  expect(files).toEqual(deed.widths.map(jpegOf));
}

function checkApplied(deed: Deed, { reporterId, events, photos }: CaseDetail) {
  const eventId = deed.type === 'created' ? null : deed.id;
  const widths = photos.filter((photo) => photo.eventId === eventId).map(({ width }) => width);
  const expected = deed.widths.filter((width) => !deed.isDiscarded || widths.includes(width));
  expect(widths.sort(), `the photos of ${deed.text}`).toEqual(expected);
  if (deed.type === 'created') return expect(reporterId).toBe(deed.authorId);

  const { type, text, authorId: actorId } = deed;
  expect(events.find(({ id }) => id === deed.id)).toMatchObject({ type, text, actorId });
  if (type === 'commented') return;
  const moves = events.filter((event) => event.type !== 'commented');
  const version = moves.findIndex(({ id }) => id === deed.id);
  const followed = [version, moves[version - 1]!.id];
  expect(
    deed.mayFollow.some((seen) => followed.includes(seen)),
    `${type} follows what its author saw`,
  ).toBe(true);
}

function checkOrder(deeds: Deed[], { id: caseId, events }: CaseDetail) {
  const kept = deeds.filter((deed) => deed.caseId === caseId && !deed.isDiscarded);
  for (const { phone, authorId } of kept) {
    const queued = kept.filter((deed) => deed.phone === phone && deed.authorId === authorId);
    const queuedIds = queued.map(({ id }) => id);
    const appliedIds = events.map(({ id }) => id).filter((id) => queuedIds.includes(id));
    expect(appliedIds).toEqual(queuedIds.filter((id) => appliedIds.includes(id)));
  }
}

/**
 * Each deed was applied once, in its case's order, or is still shown to its author, whole.
 * `otherIds` are the cases and events that did not come from a phone.
 */
export function judge(deeds: Deed[], shown: OutboxItem[], cases: CaseDetail[], otherIds: string[]) {
  const knownIds = [...deeds.map(({ id }) => id), ...otherIds];
  for (const detail of cases) {
    for (const { id } of [detail, ...detail.events.slice(1)]) expect(knownIds).toContain(id);
    checkOrder(deeds, detail);
  }

  return deeds.map((deed): Outcome => {
    const item = shown.find(({ id }) => id === deed.id);
    const detail = cases.find(({ id }) => id === deed.caseId);
    const isApplied = deed.type === 'created' || detail?.events.some(({ id }) => id === deed.id);
    if (detail && isApplied) {
      checkApplied(deed, detail);
      expect(item, 'an applied item').toBeUndefined();
      return 'applied';
    }
    if (item) {
      checkShown(deed, item);
      return 'shown';
    }
    expect(deed.isPromised && !deed.isDiscarded, `${deed.type} ${deed.text} is lost`).toBe(false);
    return deed.isDiscarded ? 'discarded' : 'neverPromised';
  });
}
