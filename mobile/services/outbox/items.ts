// The stored form of the outbox. Later releases must keep reading it: see docs/offline.md.
import {
  cleanText,
  eventContentOf,
  type Case,
  type CaseAction,
  type CaseEvent,
  type NewCase,
} from '@janitorial/domain';
import type { FailureCode } from '../api/failure';
import type { LocalPhoto } from '../photos/localPhotos';

export interface Delivery {
  /** `failed` has used its attempts. `refused` needs the user, since trying again won't help. */
  state: 'waiting' | 'failed' | 'refused' | 'sent';
  attempts: number;
  lastError: FailureCode | null;
  /** No attempt is made before this time. */
  notBefore: number;
}

export type QueuedPhoto = LocalPhoto & Delivery;

interface ItemBase extends Delivery {
  /** The id that the item was queued under. It stays if the payload needs a new one. */
  id: string;
  caseId: string;
  /** Kept so that the item can be shown when its case no longer can. */
  caseTitle: string;
  /** Rises with every item, also if the clock is set back. */
  queuedAt: number;
  /** The photos that the server does not have yet. The item stays until there are none. */
  photos: QueuedPhoto[];
}

export type PlaceNames = Pick<Case, 'siteName' | 'locationPath'>;

export interface ReportItem extends ItemBase, PlaceNames {
  kind: 'report';
  payload: NewCase;
}

export interface ActionItem extends ItemBase {
  kind: 'action';
  payload: CaseAction;
  assigneeName: string | null;
}

export type OutboxItem = ReportItem | ActionItem;

export const UNTRIED: Delivery = { state: 'waiting', attempts: 0, lastError: null, notBefore: 0 };

export function refusedAs(lastError: FailureCode): Pick<Delivery, 'state' | 'lastError'> {
  return { state: 'refused', lastError };
}

export function oldestFirst(a: OutboxItem, b: OutboxItem): number {
  return a.queuedAt - b.queuedAt || (a.id < b.id ? -1 : 1);
}

export function isStuck({ state }: Delivery): boolean {
  return state === 'failed' || state === 'refused';
}

export function needsAttention(item: OutboxItem): boolean {
  return isStuck(item) || item.photos.some(isStuck);
}

/** An unsent action that checks and raises the case's version: a link of the case's chain. */
export function isLink(item: OutboxItem): item is ActionItem & { payload: { version: number } } {
  return item.kind === 'action' && item.payload.type !== 'commented' && item.state !== 'sent';
}

export function textOf(item: OutboxItem): string {
  if (item.kind === 'report') return item.payload.description ?? '';
  return ('text' in item.payload && item.payload.text) || '';
}

/** Whether discarding the item would lose something that the user wrote or photographed. */
export function carriesContent(item: OutboxItem): boolean {
  return item.kind === 'report' || item.photos.length > 0 || textOf(item) !== '';
}

type ReportContent = Pick<NewCase, 'title' | 'description' | 'priority'> & {
  locationId: string | null;
};

export function isSameReport(a: ReportContent, b: ReportContent): boolean {
  return (
    cleanText(a.title) === cleanText(b.title) &&
    cleanText(a.description ?? '') === cleanText(b.description ?? '') &&
    a.locationId === b.locationId &&
    a.priority === b.priority
  );
}

/** The id alone is not enough: two tabs can submit different text from one draft. */
export function isEventOf(action: CaseAction, event: CaseEvent): boolean {
  if (event.id !== action.id) return false;
  const content = eventContentOf(action, event.actorId);
  return (
    content.type === event.type &&
    cleanText(content.text ?? '') === (event.text ?? '') &&
    content.assigneeId === event.assigneeId &&
    content.plannedDate === event.plannedDate &&
    content.estimatedMinutes === event.estimatedMinutes
  );
}
