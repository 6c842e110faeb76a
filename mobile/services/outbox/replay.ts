// The screen shows the last server state with the outbox replayed over it, so nothing needs undoing.
import {
  CREATED_EVENT,
  NEW_CASE_PROGRESS,
  applyAction,
  type Case,
  type CaseEvent,
  type EventContent,
  type Member,
} from '@janitorial/domain';
import type { LocalPhoto } from '../photos/localPhotos';
import type { CaseEntry } from '../store/casesSlice';
import {
  isEventOf,
  isLink,
  isSameReport,
  type ActionItem,
  type OutboxItem,
  type QueuedPhoto,
  type ReportItem,
} from './items';

export interface ShownEvent extends CaseEvent {
  isPending?: true;
}

export interface ShownPhoto {
  id: string;
  eventId: string | null;
  /** Set while the server does not have the photo. */
  queued?: QueuedPhoto;
}

/** The version that the user saw, and the queued link that it was counted on from. */
export interface SeenVersion {
  version: number;
  afterLinkId: string | null;
}

export interface CaseView {
  summary: Case;
  /** False for a case known only from a list: its events and photos are then just the queued ones. */
  isWhole: boolean;
  events: ShownEvent[];
  photos: ShownPhoto[];
  /** All that the outbox holds for the case. */
  items: OutboxItem[];
  /** Those of the items whose text the server does not have. */
  unsent: OutboxItem[];
  seen: SeenVersion;
}

export function isOnServer(item: OutboxItem, entry: CaseEntry | undefined): boolean {
  if (item.state === 'sent') return true;
  if (!entry) return false;
  return item.kind === 'report'
    ? isSameReport(item.payload, entry.summary)
    : (entry.timeline?.events.some((event) => isEventOf(item.payload, event)) ?? false);
}

export function hasPhoto(entry: CaseEntry | undefined, photoId: string): boolean {
  return entry?.timeline?.photos.some(({ id }) => id === photoId) ?? false;
}

/** Whether each photo is queued with the item or is on the server, as far as the device can tell. */
export function holdsPhotos(
  item: OutboxItem | undefined,
  entry: CaseEntry | undefined,
  photos: LocalPhoto[],
): boolean {
  const isUnknown = (!item || item.state === 'sent') && !entry?.timeline;
  return (
    isUnknown ||
    photos.every(
      ({ id, path }) => item?.photos.some((photo) => photo.path === path) || hasPhoto(entry, id),
    )
  );
}

const timeOf = (item: OutboxItem): string => new Date(item.queuedAt).toISOString();

function caseOf(item: ReportItem, author: Member): Case {
  return {
    ...item.payload,
    ...NEW_CASE_PROGRESS,
    description: item.payload.description || null,
    orgId: author.orgId,
    siteName: item.siteName,
    locationPath: item.locationPath,
    reporterId: author.id,
    reporterName: author.displayName,
    assigneeName: null,
    createdAt: timeOf(item),
    updatedAt: timeOf(item),
  };
}

function pendingEvent(item: OutboxItem, content: EventContent, actor: Member): ShownEvent {
  const assigneeName = item.kind === 'action' ? item.assigneeName : null;
  return {
    ...content,
    id: item.payload.id,
    caseId: item.caseId,
    actorId: actor.id,
    actorName: actor.displayName,
    assigneeName: content.assigneeId === actor.id ? actor.displayName : assigneeName,
    at: timeOf(item),
    isPending: true,
  };
}

function withAction(view: CaseView, item: ActionItem, actor: Member): CaseView | null {
  // Eligibility is the server's to judge.
  const context = { actor, now: new Date(item.queuedAt), isEligible: () => true };
  const outcome = applyAction(view.summary, item.payload, context);
  if (!outcome.ok) return null;
  const event = pendingEvent(item, outcome.event, actor);
  const assigneeName = event.assigneeId ? event.assigneeName : view.summary.assigneeName;
  const summary = { ...view.summary, ...outcome.changes, assigneeName };
  return {
    ...view,
    summary,
    events: [...view.events, event],
    seen: isLink(item) ? { version: summary.version, afterLinkId: item.id } : view.seen,
  };
}

/** Null for a case that is neither cached nor queued as a report. Never throws. */
export function replayCase(
  entry: CaseEntry | undefined,
  items: OutboxItem[],
  actor: Member,
): CaseView | null {
  const report = items.find((item) => item.kind === 'report');
  const summary = entry?.summary ?? (report && caseOf(report, actor));
  if (!summary) return null;

  const unsent = items.filter((item) => !isOnServer(item, entry));
  const queuedPhotos = items.flatMap((item) =>
    item.photos
      .filter(({ id }) => !hasPhoto(entry, id))
      .map((queued) => ({
        id: queued.id,
        eventId: item.kind === 'action' ? item.payload.id : null,
        queued,
      })),
  );
  let view: CaseView = {
    summary,
    isWhole: !entry || entry.timeline !== null,
    events:
      entry || !report
        ? (entry?.timeline?.events ?? [])
        : [pendingEvent(report, CREATED_EVENT, actor)],
    photos: [...(entry?.timeline?.photos ?? []), ...queuedPhotos],
    items,
    unsent,
    seen: { version: summary.version, afterLinkId: null },
  };

  let isChainBroken = false;
  for (const item of unsent) {
    if (item.kind !== 'action' || (isChainBroken && isLink(item))) continue;
    const next = item.state === 'refused' ? null : withAction(view, item, actor);
    if (next) view = next;
    else isChainBroken ||= isLink(item);
  }
  return view;
}
