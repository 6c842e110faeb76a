import { inviteSchema, itemsOf, joinedSchema, newInviteSchema } from '@janitorial/domain/schemas';
import { PEOPLE_WORK, memberOf, writeAs } from '../auth/access';
import { found } from '../http/errors';
import { idParams, noContent, type Routes } from '../http/routes';
import { invite } from './invite';
import { acceptInvite } from './join';
import { closePendingInvites, listInvites } from './queries';

export const inviteRoutes: Routes = (api, context) => {
  const { database } = context;

  api.post(
    '/invites',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Invite someone by mail',
        body: newInviteSchema,
        response: { 201: inviteSchema },
      },
    },
    async (request, reply) => {
      const created = await writeAs(context, request, PEOPLE_WORK, (tx, { orgId }) =>
        invite(context, tx, orgId, request.body),
      );
      return reply.code(201).send(created);
    },
  );

  api.get(
    '/invites',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Pending invites, expired ones included',
        response: { 200: itemsOf(inviteSchema) },
      },
    },
    async (request) => {
      const { orgId } = memberOf(request);
      return { items: await listInvites(database.read, { orgId, status: 'pending' }) };
    },
  );

  api.delete(
    '/invites/:id',
    {
      config: { access: 'admin' },
      schema: { summary: 'Revoke an invite', params: idParams, response: { 204: noContent } },
    },
    async (request, reply) => {
      const { id } = request.params;
      await writeAs(context, request, PEOPLE_WORK, async ({ db }, { orgId }) => {
        found((await listInvites(db, { id, orgId }))[0]);
        await closePendingInvites(db, { id }, 'revoked');
      });
      return reply.code(204).send();
    },
  );

  api.post(
    '/invites/:id/accept',
    {
      config: { access: 'notDeactivated' },
      schema: { summary: 'Join by an invite', params: idParams, response: { 200: joinedSchema } },
    },
    ({ session, params }) =>
      database.write((tx) => acceptInvite(tx, session.user, params.id, context.now())),
  );
};
