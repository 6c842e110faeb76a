import type { Photo } from '@janitorial/domain';
import type { Db } from '../db/database';
import type { FileRow } from '../db/tables';

type Rendition = 'image' | 'thumbnail';

export function findPhoto(db: Db, id: string): Promise<Photo | undefined> {
  return db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function countPhotos(db: Db, caseId: string, eventId: string | null): Promise<number> {
  const photos = await db
    .selectFrom('photos')
    .select('id')
    .where('caseId', '=', caseId)
    .where('eventId', eventId === null ? 'is' : '=', eventId)
    .execute();
  return photos.length;
}

export async function insertPhoto(
  db: Db,
  photo: Photo,
  file: Pick<FileRow, Rendition>,
): Promise<void> {
  await db.insertInto('photos').values(photo).execute();
  await db
    .insertInto('files')
    .values({ id: photo.fileId, photoId: photo.id, ...file })
    .execute();
}

export async function readFile(
  db: Db,
  id: string,
  rendition: Rendition,
): Promise<Buffer | undefined> {
  const file = await db
    .selectFrom('files')
    .select(rendition)
    .where('id', '=', id)
    .executeTakeFirst();
  return file?.[rendition];
}
