import { cleanText, type Priority } from '@janitorial/domain';
import type { MemberContext } from '../context';
import { isSameReport, textOf } from '../outbox/items';
import { holdsPhotos } from '../outbox/replay';
import type { LocalPhoto, LocalPhotos } from '../photos/localPhotos';
import { coalesced, inBackground } from '../tasks';

interface DraftBase {
  /** The id that the case or event will have, so that a second Submit makes nothing new. */
  id: string;
  photos: LocalPhoto[];
}

export interface ReportDraft extends DraftBase {
  kind: 'report';
  title: string;
  description: string;
  siteId: string | null;
  locationId: string | null;
  priority: Priority;
}

/** A comment, a completion note, or a reason. */
export interface RemarkDraft extends DraftBase {
  kind: 'remark';
  caseId: string;
  text: string;
}

export type Draft = ReportDraft | RemarkDraft;

export const REPORT_DRAFT = 'report';

export function isBlank(draft: Draft): boolean {
  const typed =
    draft.kind === 'report'
      ? draft.title + draft.description + (draft.locationId ?? '')
      : draft.text;
  return typed.trim() === '' && draft.photos.length === 0;
}

export interface Drafts {
  get(name: string): Draft | undefined;
  /** Saves a draft, or removes it if it is null or blank. Resolves once the disk agrees. */
  put(name: string, draft: Draft | null): Promise<void>;
  count(): number;
}

export async function openDrafts(
  { device, storage, store, onClose }: MemberContext,
  photos: LocalPhotos,
): Promise<Drafts> {
  const drafts = await storage.drafts.read();
  // What this tab's forms hold. Another tab's draft of the same name is not theirs to throw away.
  const held = new Map(drafts);
  const unsaved = new Set<string>();
  const dropped: LocalPhoto[] = [];
  const failures = new Map<string, unknown>();

  async function saveOne(name: string): Promise<void> {
    const draft = drafts.get(name);
    if (draft) await storage.keep(() => storage.drafts.write([[name, draft]]));
    else await storage.drafts.remove([name]);
    if (drafts.get(name) === draft) unsaved.delete(name);
    failures.delete(name);
  }

  // A draft that does not fit on the disk must not keep a submitted one from being cleared.
  const save = coalesced(async () => {
    for (const name of [...unsaved]) {
      await saveOne(name).catch((error: unknown) => failures.set(name, error));
    }
    if (unsaved.size === 0) inBackground(photos.release(dropped.splice(0)));
  });

  async function put(name: string, draft: Draft | null): Promise<void> {
    const before = held.get(name);
    const keptPaths = draft?.photos.map(({ path }) => path) ?? [];
    dropped.push(...(before?.photos.filter(({ path }) => !keptPaths.includes(path)) ?? []));
    if (draft && !isBlank(draft)) {
      held.set(name, draft);
      drafts.set(name, draft);
    } else {
      held.delete(name);
      if (drafts.get(name)?.id === before?.id) drafts.delete(name);
    }
    unsaved.add(name);
    await save();
    if (failures.has(name)) throw failures.get(name);
  }

  /** Null if the draft's id is unused; else whether it was submitted just as it is. */
  function wasSubmitted(draft: Draft): boolean | null {
    const { cases, outbox } = store.getState();
    const item = outbox.items.find(({ id }) => id === draft.id);
    const entry = cases.entries[draft.kind === 'report' ? draft.id : draft.caseId];
    const hasAllPhotos = (): boolean => holdsPhotos(item, entry, draft.photos);
    if (draft.kind === 'report') {
      const namesake = item?.kind === 'report' ? item.payload : entry?.summary;
      return namesake ? isSameReport(namesake, draft) && hasAllPhotos() : null;
    }
    const event = entry?.timeline?.events.find(({ id }) => id === draft.id);
    const text = item ? textOf(item) : event && (event.text ?? '');
    return text === undefined ? null : cleanText(text) === cleanText(draft.text) && hasAllPhotos();
  }

  // A kill between queueing and clearing leaves both. Only one may come back.
  function reconcile(name: string): Draft | undefined {
    const draft = drafts.get(name);
    if (!draft) return undefined;
    held.set(name, draft);
    const submitted = wasSubmitted(draft);
    if (submitted !== null) {
      const renamed = {
        ...draft,
        id: device.newId(),
        photos: draft.photos.map((photo) => ({ ...photo, id: device.newId() })),
      };
      inBackground(put(name, submitted ? null : renamed));
    }
    return drafts.get(name);
  }

  async function follow(names: string[]): Promise<void> {
    const stored = await storage.drafts.read(names);
    for (const name of names.filter((changed) => !unsaved.has(changed))) {
      const draft = stored.get(name);
      if (draft) drafts.set(name, draft);
      else drafts.delete(name);
    }
  }

  [...drafts.keys()].forEach(reconcile);
  onClose(storage.drafts.onOutsideChange((names) => inBackground(follow(names))));
  return { get: reconcile, put, count: () => drafts.size };
}
