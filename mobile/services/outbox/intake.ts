// Queueing. The same thing submitted twice is queued once; other content under a used id gets a new id.
import type { CaseAction, NewCase } from '@janitorial/domain';
import type { FailureCode } from '../api/failure';
import type { CaseCache } from '../cases/caseCache';
import type { MemberContext } from '../context';
import type { LocalPhoto } from '../photos/localPhotos';
import { placeUsed } from '../store/placesSlice';
import {
  UNTRIED,
  isEventOf,
  isSameReport,
  refusedAs,
  type ActionItem,
  type OutboxItem,
  type PlaceNames,
  type QueuedPhoto,
  type ReportItem,
} from './items';
import type { Edit, Ledger } from './ledger';
import { holdsPhotos } from './replay';

export interface ActionOrder {
  caseId: string;
  caseTitle: string;
  action: CaseAction;
  /** The queued link that the action's version was counted on from. */
  afterLinkId?: string | null;
  assigneeName?: string | null;
  photos?: LocalPhoto[];
}

export interface Intake {
  /** Answers with the case's id, which is a new one if the report's own was taken. */
  queueReport(report: NewCase, names: PlaceNames, photos: LocalPhoto[]): Promise<string>;
  queueAction(order: ActionOrder): Promise<void>;
}

export function createIntake(
  { device, store }: MemberContext,
  ledger: Ledger,
  cache: CaseCache,
): Intake {
  const queued = (photos: LocalPhoto[]): QueuedPhoto[] =>
    photos.map((photo) => ({ ...photo, ...UNTRIED }));
  const nextTime = (): number =>
    Math.max(device.clock.now(), (ledger.items().at(-1)?.queuedAt ?? 0) + 1);

  // Remembered, so that a double tap on a taken id makes one new id.
  const successors = new Map<string, string>();
  function renamed<Thing extends { id: string }>(thing: Thing): Thing {
    const id = successors.get(thing.id) ?? device.newId();
    successors.set(thing.id, id);
    return { ...thing, id };
  }

  async function queueReport(
    report: NewCase,
    names: PlaceNames,
    photos: LocalPhoto[],
  ): Promise<string> {
    let caseId: string | null = report.id;
    const add: Edit = (items) => {
      const twin = ledger.items().find(({ id }) => id === report.id);
      const entry = cache.entry(report.id);
      const namesake = twin?.kind === 'report' ? twin.payload : entry?.summary;
      if (namesake) {
        const isRepeat = isSameReport(namesake, report) && holdsPhotos(twin, entry, photos);
        caseId = isRepeat ? namesake.id : null;
        return items;
      }
      const item: ReportItem = {
        ...UNTRIED,
        ...names,
        id: report.id,
        kind: 'report',
        caseId: report.id,
        caseTitle: report.title,
        payload: report,
        photos: queued(photos),
        queuedAt: nextTime(),
      };
      return [...items, item];
    };
    await ledger.change(report.id, add, [report.id]);
    if (caseId === null) return queueReport(renamed(report), names, photos.map(renamed));
    store.dispatch(placeUsed(report));
    return caseId;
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
    const add: Edit = (items) => {
      const twin = ledger.items().find(({ id }) => id === action.id);
      const entry = cache.entry(caseId);
      const event = entry?.timeline?.events.find(({ id }) => id === action.id);
      if (twin || event) {
        const isSame = event
          ? isEventOf(action, event)
          : twin?.caseId === caseId && JSON.stringify(twin.payload) === JSON.stringify(action);
        isIdTaken = !isSame || !holdsPhotos(twin, entry, photos);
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
    };
    await ledger.change(caseId, add, [action.id]);
    if (isIdTaken) {
      await queueAction({ ...order, action: renamed(action), photos: photos.map(renamed) });
    }
  }

  return { queueReport, queueAction };
}
