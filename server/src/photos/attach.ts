import { randomUUID } from 'node:crypto';
import { LIMITS, type Case, type Member, type Photo } from '@janitorial/domain';
import { CASE_WORK, memberOf, writeAs, type Caller } from '../auth/access';
import { lockCase, touchCase } from '../cases/changes';
import { findEvent, requireReadableCase } from '../cases/queries';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { ApiError, invalidInput } from '../http/errors';
import type { Saved } from '../http/routes';
import { convertPhoto } from './convert';
import { countPhotos, findPhoto, insertPhoto } from './queries';
import type { Upload } from './upload';

/** The report's photos are its author's, and a completion's are its actor's. */
async function ownerOfSet(db: Db, subject: Case, eventId: string | null): Promise<string> {
  if (eventId === null) return subject.reporterId;
  const event = await findEvent(db, eventId);
  if (event?.caseId !== subject.id && eventId !== subject.id) throw new ApiError('not_found');
  if (event?.type !== 'completed') throw invalidInput('eventId', 'Expected a completion.');
  return event.actorId;
}

/** Refuses a photo that may not be added. `repeat` is the stored one, if it was sent before. */
async function admit(
  db: Db,
  uploader: Member,
  caseId: string,
  { id, eventId }: Upload,
): Promise<{ subject: Case; repeat?: Photo }> {
  const subject = await requireReadableCase(db, uploader, caseId);
  const earlier = await findPhoto(db, id);
  if (earlier) {
    const isRepeat = earlier.caseId === caseId && earlier.uploadedBy === uploader.id;
    if (!isRepeat) throw new ApiError('id_taken');
    return { subject, repeat: earlier };
  }
  const set = eventId ?? null;
  if ((await ownerOfSet(db, subject, set)) !== uploader.id) throw new ApiError('forbidden');
  if ((await countPhotos(db, caseId, set)) >= LIMITS.photosPerSet) {
    throw new ApiError('photo_limit');
  }
  return { subject };
}

export async function attachPhoto(
  context: Context,
  caller: Caller,
  caseId: string,
  upload: Upload,
): Promise<Saved<Photo>> {
  // Asked twice: first to spare the decoding, then under the lock, where the answer holds.
  const early = await admit(context.database.read, memberOf(caller), caseId, upload);
  if (early.repeat) return { record: early.repeat, isNew: false };
  const { width, height, ...file } = await convertPhoto(upload.bytes);

  return writeAs(context, caller, CASE_WORK, async (tx, uploader) => {
    await lockCase(tx, caseId);
    await tx.lock(`photo ${upload.id}`);
    const { subject, repeat } = await admit(tx.db, uploader, caseId, upload);
    if (repeat) return { record: repeat, isNew: false };
    const photo: Photo = {
      id: upload.id,
      caseId,
      eventId: upload.eventId ?? null,
      fileId: randomUUID(),
      width,
      height,
      uploadedBy: uploader.id,
      at: await touchCase(context, tx, subject),
    };
    await insertPhoto(tx.db, photo, file);
    return { record: photo, isNew: true };
  });
}
