import {
  meSchema,
  memberSchema,
  profileUpdateSchema,
  pushTokenSchema,
} from '@janitorial/domain/schemas';
import { writeAs } from '../auth/access';
import { findDeletionRequest } from '../deletion/queries';
import { requireVersion } from '../http/errors';
import { noContent, type Routes } from '../http/routes';
import { noteRename } from '../organizations/queries';
import { membershipOf } from './membership';
import { hasOtherMember, movePushToken, updateMember } from './queries';

export const profileRoutes: Routes = (api, context) => {
  api.get(
    '/me',
    {
      config: { access: 'token' },
      schema: { summary: 'Who the caller is', response: { 200: meSchema } },
    },
    async ({ session: { user, member } }) => {
      const db = context.database.read;
      return {
        member,
        ...(await membershipOf(db, user.email, member, context.now())),
        deletionRequest: member && (await findDeletionRequest(db, member.id)),
        soleMember: member?.active ? !(await hasOtherMember(db, member, 'active')) : false,
      };
    },
  );

  api.put(
    '/me',
    {
      schema: {
        summary: "Change the caller's name, language or notifications",
        body: profileUpdateSchema,
        response: { 200: memberSchema },
      },
    },
    (request) =>
      writeAs(context, request, { access: 'member', lock: 'exclusive' }, async ({ db }, actor) => {
        const { body } = request;
        requireVersion(actor, body.version);
        const changes = {
          displayName: body.displayName ?? actor.displayName,
          language: body.language ?? actor.language,
          version: actor.version + 1,
        };
        const notifications = { ...actor.notifications, ...body.notifications };
        await updateMember(db, actor.id, {
          ...changes,
          notifications: JSON.stringify(notifications),
        });
        if (changes.displayName !== actor.displayName) await noteRename(db, actor.orgId);
        return { ...actor, ...changes, notifications };
      }),
  );

  api.put(
    '/me/push-token',
    {
      schema: {
        summary: "Register the caller's device for pushes",
        body: pushTokenSchema,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await writeAs(context, request, { access: 'member', lock: 'shared' }, async (tx, actor) => {
        await tx.lock('push tokens');
        await movePushToken(tx.db, actor.id, request.body.token);
      });
      return reply.code(204).send();
    },
  );
};
