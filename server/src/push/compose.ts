import { canReadCase, type Member, type Push } from '@janitorial/domain';
import { findCase } from '../cases/queries';
import type { Db } from '../db/database';
import type { NotificationRow } from '../db/tables';
import { TEXTS } from '../locales';
import { findMember } from '../people/queries';

export interface AddressedPush {
  recipient: Member;
  push: Push;
}

/** Null if the recipient can no longer read the case. */
export async function composePush(
  db: Db,
  { id, kind, caseId, memberId }: NotificationRow,
): Promise<AddressedPush | null> {
  const subject = await findCase(db, caseId);
  const recipient = subject && (await findMember(db, subject.orgId, memberId));
  if (!recipient || !canReadCase(recipient, subject)) return null;
  const title = TEXTS[recipient.language].pushTitles[kind];
  const body = `${subject.title} · ${subject.locationPath}`;
  return { recipient, push: { id, kind, caseId, title, body } };
}
