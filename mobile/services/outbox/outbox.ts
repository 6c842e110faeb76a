import type { CaseAction, NewCase } from '@janitorial/domain';
import type { FailureCode } from '../api/failure';
import type { CaseCache } from '../cases/caseCache';
import type { MemberContext } from '../context';
import type { LocalPhoto } from '../photos/localPhotos';
import { placeUsed, type Place } from '../store/placesSlice';
import { breakChainAfter, goneWith, withItem, withPhotos, withoutPhotos } from './chain';
import {
  UNTRIED,
  isLink,
  isSameReport,
  isStuck,
  refusedAs,
  type ActionItem,
  type OutboxItem,
  type PlaceNames,
  type QueuedPhoto,
} from './items';
import type { Ledger } from './ledger';
import { afterRetry } from './retryPolicy';

export interface ActionOrder {
  caseId: string;
  caseTitle: string;
  action: CaseAction;
  /** The queued link that the action's version was counted on from. */
  afterLinkId?: string | null;
  assigneeName?: string | null;
  photos?: LocalPhoto[];
}

/** The one write path for cases. Each call resolves once its change is on disk. */
export interface Outbox {
  /** Answers with the case's id, which is a new one if the report's own was taken. */
  queueReport(report: NewCase, names: PlaceNames, photos: LocalPhoto[]): Promise<string>;
  queueAction(order: ActionOrder): Promise<void>;
  retry(item: OutboxItem): Promise<void>;
  /** Sends a refused link again on the version that the user now sees. */
  resend(item: OutboxItem, version: number): Promise<void>;
  relocate(item: OutboxItem, place: Place & PlaceNames): Promise<void>;
  /** For an item whose text is sent: its stuck photos, or all of them if none is stuck. */
  discard(item: OutboxItem): Promise<void>;
}

export function photosDiscardedWith(item: OutboxItem): QueuedPhoto[] {
  const stuck = item.photos.filter(isStuck);
  return item.state === 'sent' && stuck.length > 0 ? stuck : item.photos;
}

export function createOutbox(
  { device, store }: MemberContext,
  ledger: Ledger,
  cache: CaseCache,
): Outbox {
  const queued = (photos: LocalPhoto[]): QueuedPhoto[] =>
    photos.map((photo) => ({ ...photo, ...UNTRIED }));
  const nextTime = (): number =>
    Math.max(device.clock.now(), (ledger.items().at(-1)?.queuedAt ?? 0) + 1);
  const edit = (
    { id, caseId }: OutboxItem,
    change: (item: OutboxItem) => OutboxItem,
  ): Promise<void> => ledger.change(caseId, (items) => withItem(items, id, change));

  async function queueReport(
    report: NewCase,
    names: PlaceNames,
    photos: LocalPhoto[],
  ): Promise<string> {
    let isIdTaken = false;
    // Another tab may have queued the same draft.
    await ledger.reload([report.id]);
    await ledger.change(report.id, (items) => {
      const twin = ledger.items().find(({ id }) => id === report.id);
      const namesake = twin?.kind === 'report' ? twin.payload : cache.entry(report.id)?.summary;
      const listedIds = [
        ...(twin?.photos ?? []),
        ...(cache.entry(report.id)?.timeline?.photos ?? []),
      ].map(({ id }) => id);
      if (namesake) {
        isIdTaken =
          !isSameReport(namesake, report) || photos.some(({ id }) => !listedIds.includes(id));
        return items;
      }
      const ids = { id: report.id, caseId: report.id, caseTitle: report.title };
      return [
        ...items,
        {
          ...UNTRIED,
          ...ids,
          ...names,
          kind: 'report',
          payload: report,
          photos: queued(photos),
          queuedAt: nextTime(),
        },
      ];
    });
    if (isIdTaken) {
      const renamed = photos.map((photo) => ({ ...photo, id: device.newId() }));
      return queueReport({ ...report, id: device.newId() }, names, renamed);
    }
    store.dispatch(placeUsed(report));
    return report.id;
  }

  /** Why a new link can't be right, as far as the device can tell. */
  function doubtAbout(
    { caseId, action, afterLinkId }: ActionOrder,
    items: OutboxItem[],
  ): FailureCode | null {
    if (action.type === 'commented') return null;
    const entry = cache.entry(caseId);
    if (entry && action.version < entry.summary.version) return 'version_conflict';
    const isFounded =
      !afterLinkId ||
      items.some(({ id, state }) => id === afterLinkId && state !== 'refused') ||
      entry?.timeline?.events.some(({ id }) => id === afterLinkId);
    return isFounded ? null : 'chain_broken';
  }

  async function queueAction(order: ActionOrder): Promise<void> {
    const { caseId, caseTitle, action, assigneeName = null, photos = [] } = order;
    let isIdTaken = false;
    await ledger.reload([action.id]);
    await ledger.change(caseId, (items) => {
      const twin = items.find(({ id }) => id === action.id);
      if (twin) {
        isIdTaken = JSON.stringify(twin.payload) !== JSON.stringify(action);
        return items;
      }
      const doubt = doubtAbout(order, items);
      const item: ActionItem = {
        ...UNTRIED,
        ...(doubt && refusedAs(doubt)),
        id: action.id,
        kind: 'action',
        caseId,
        caseTitle,
        payload: action,
        assigneeName,
        photos: queued(photos),
        queuedAt: nextTime(),
      };
      return [...items, item];
    });
    if (isIdTaken) await queueAction({ ...order, action: { ...action, id: device.newId() } });
  }

  return {
    queueReport,
    queueAction,
    // A link behind a broken one is released only by `resend`, which names its version.
    retry: (target) =>
      edit(target, (item) =>
        item.lastError === 'chain_broken' ? item : withPhotos(afterRetry(item), afterRetry),
      ),
    resend: (target, version) =>
      edit(target, (item) =>
        isLink(item) && item.state === 'refused'
          ? afterRetry({ ...item, payload: { ...item.payload, version } })
          : item,
      ),
    relocate: (target, { siteId, locationId, ...names }) =>
      edit(target, (item) =>
        item.kind === 'report' && item.state === 'refused'
          ? afterRetry({ ...item, ...names, payload: { ...item.payload, siteId, locationId } })
          : item,
      ),
    discard: ({ id, caseId }) =>
      ledger.change(caseId, (items) => {
        const target = items.find((item) => item.id === id);
        if (!target) return items;
        if (target.state === 'sent') {
          const unwanted = photosDiscardedWith(target);
          return withItem(items, id, (item) =>
            withoutPhotos(item, (photo) => unwanted.includes(photo)),
          );
        }
        const goneIds = goneWith(items, target).map((item) => item.id);
        return breakChainAfter(items, id).filter((item) => !goneIds.includes(item.id));
      }),
  };
}
