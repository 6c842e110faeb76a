import { Failure } from '../api/failure';
import type { CaseCache } from '../cases/caseCache';
import type { MemberContext } from '../context';
import { uploadChanged } from '../store/outboxSlice';
import { watchState } from '../store/store';
import { coalesced, inBackground } from '../tasks';
import { breakChainAfter, withFreeId, withItem, withPhotos, withoutPhotos } from './chain';
import type { OutboxItem, QueuedPhoto } from './items';
import { startLane } from './lane';
import type { Ledger } from './ledger';
import { photosInLine, textsInLine, type Parcel } from './line';
import { hasPhoto, isOnServer } from './replay';
import { afterFailure, afterWake } from './retryPolicy';

/** Sends the outbox. Photos have a lane of their own, so a slow photo never delays text. */
export function startCourier(
  context: MemberContext,
  ledger: Ledger,
  cache: CaseCache,
  saveCache: () => Promise<void>,
): void {
  const { api, connection, device, store, closed, onClose } = context;

  /** The failure to hold against a parcel, or null when it is not the parcel's to bear. */
  async function chargeOf(error: unknown): Promise<Failure | null> {
    const failure = error instanceof Failure ? error : new Failure('internal');
    const isOffline =
      failure.code === 'network' && !closed.aborted && (await connection.isKnownOffline());
    return isOffline || closed.aborted ? null : failure;
  }

  // The cache is saved first, so that no kill leaves a case in neither place.
  async function settle(
    { id, caseId }: OutboxItem,
    edit: (item: OutboxItem) => OutboxItem,
  ): Promise<void> {
    await saveCache();
    await ledger.note(caseId, (items) => withItem(items, id, edit));
  }

  const asSent = (item: OutboxItem): OutboxItem => ({ ...item, state: 'sent', lastError: null });

  async function noteTextFailure({ id, caseId }: OutboxItem, failure: Failure): Promise<void> {
    // A new id must be on disk before it is used, or a restart would send the item under a third.
    if (failure.code === 'id_taken') {
      return ledger.change(caseId, (items) => withFreeId(items, id, device.newId));
    }
    await ledger.note(caseId, (items) => {
      const noted = withItem(items, id, (item) =>
        item.state === 'waiting' ? afterFailure(item, failure, device.clock.now()) : item,
      );
      return noted.some((item) => item.id === id && item.state === 'refused')
        ? breakChainAfter(noted, id)
        : noted;
    });
    if (failure.code === 'version_conflict' || failure.code === 'not_found')
      inBackground(cache.load(caseId));
  }

  async function deliverText({ item }: Parcel<OutboxItem>): Promise<void> {
    const askedAt = cache.mark();
    try {
      const reply =
        item.kind === 'report'
          ? api.createCase(item.payload)
          : api.actOnCase(item.caseId, item.payload);
      cache.receive([await reply], askedAt);
    } catch (error) {
      const failure = await chargeOf(error);
      return failure ? noteTextFailure(item, failure) : undefined;
    }
    await settle(item, asSent);
  }

  async function upload({ item, part: photo }: Parcel<QueuedPhoto>): Promise<void> {
    const file = await device.files.uploadPart(photo.path);
    if (!file) throw new Failure('photo_missing');
    let isUnderWay = true;
    const onProgress = (share: number): void => {
      if (isUnderWay) store.dispatch(uploadChanged({ photoId: photo.id, share }));
    };
    const eventId = item.kind === 'action' ? item.payload.id : null;
    onProgress(0);
    try {
      cache.receivePhoto(
        await api.uploadPhoto({ id: photo.id, caseId: item.caseId, eventId, file, onProgress }),
      );
    } finally {
      isUnderWay = false;
      store.dispatch(uploadChanged(null));
    }
  }

  async function deliverPhoto(parcel: Parcel<QueuedPhoto>): Promise<void> {
    const { item, part } = parcel;
    try {
      await upload(parcel);
    } catch (error) {
      const failure = await chargeOf(error);
      if (!failure) return;
      const isIdTaken = failure.code === 'id_taken';
      const noted = (photo: QueuedPhoto): QueuedPhoto =>
        isIdTaken
          ? { ...photo, id: device.newId() }
          : afterFailure(photo, failure, device.clock.now());
      return (isIdTaken ? ledger.change : ledger.note)(item.caseId, (items) =>
        withItem(items, item.id, (stored) =>
          withPhotos(stored, (photo) => (photo.id === part.id ? noted(photo) : photo)),
        ),
      );
    }
    await settle(item, (stored) => withoutPhotos(stored, ({ id }) => id === part.id));
  }

  // What seemed to fail may have arrived with only its reply lost. A refresh then shows it.
  const settleArrived = coalesced(async () => {
    for (const item of ledger.items()) {
      const entry = cache.entry(item.caseId);
      const hasArrived = (photo: QueuedPhoto): boolean =>
        photo.lastError !== null && hasPhoto(entry, photo.id);
      if (item.state !== 'sent' && item.lastError && isOnServer(item, entry))
        await settle(item, asSent);
      if (item.photos.some(hasArrived))
        await settle(item, (stored) => withoutPhotos(stored, hasArrived));
    }
  });

  const wake = (): void =>
    inBackground(
      ledger.note(null, (items) => items.map((item) => withPhotos(afterWake(item), afterWake))),
    );

  onClose(
    watchState(
      store,
      (state) => state.cases.entries,
      () => inBackground(settleArrived()),
    ),
  );
  onClose(connection.onWake(wake));
  wake();
  startLane(context, ledger, { name: 'text', inLine: textsInLine, deliver: deliverText });
  startLane(context, ledger, { name: 'photos', inLine: photosInLine, deliver: deliverPhoto });
}
