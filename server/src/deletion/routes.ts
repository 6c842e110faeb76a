import { randomUUID } from 'node:crypto';
import type { DeletionRequest, Member } from '@janitorial/domain';
import { deletionRequestSchema } from '@janitorial/domain/schemas';
import { writeAs } from '../auth/access';
import type { Db } from '../db/database';
import { flag } from '../db/tables';
import { answerSaved, savedReplies, type Routes, type Saved } from '../http/routes';
import { closePendingInvites } from '../invites/queries';
import { isActiveAdmin, requireAnotherAdmin } from '../people/changeMember';
import { hasOtherMember } from '../people/queries';
import { findDeletionRequest } from './queries';

async function requestDeletion(db: Db, member: Member, now: Date): Promise<Saved<DeletionRequest>> {
  const pending = await findDeletionRequest(db, member.id);
  if (pending) return { record: pending, isNew: false };

  const { orgId } = member;
  const isSoleMember = member.active && !(await hasOtherMember(db, member, 'active'));
  if (isSoleMember) await closePendingInvites(db, { orgId }, 'revoked');
  else if (isActiveAdmin(member)) await requireAnotherAdmin(db, member);

  const record: DeletionRequest = {
    id: randomUUID(),
    memberId: member.id,
    requestedAt: now.toISOString(),
    status: 'pending',
  };
  await db
    .insertInto('deletionRequests')
    .values({ ...record, orgId, erasesOrganization: flag(isSoleMember) })
    .execute();
  return { record, isNew: true };
}

export const deletionRoutes: Routes = (api, context) => {
  api.post(
    '/deletion-requests',
    {
      config: { access: 'token' },
      schema: {
        summary: "Ask for the caller's data to be deleted",
        response: savedReplies(deletionRequestSchema),
      },
    },
    async (request, reply) => {
      const saved = await writeAs(
        context,
        request,
        { access: 'token', lock: 'exclusive' },
        ({ db }, member) => requestDeletion(db, member, context.now()),
      );
      return answerSaved(reply, saved);
    },
  );
};
