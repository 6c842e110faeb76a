import type { Member } from '@janitorial/domain';
import {
  itemsOf,
  memberSchema,
  memberUpdateSchema,
  siteLoadSchema,
} from '@janitorial/domain/schemas';
import { PEOPLE_WORK, memberOf, writeAs } from '../auth/access';
import { siteLoadsOf } from '../cases/workload';
import { found } from '../http/errors';
import { idParams, type Routes } from '../http/routes';
import { changeMember } from './changeMember';
import { findMember, listMembers } from './queries';

function asSeenBy(viewer: Member, member: Member): Member {
  return viewer.id === member.id ? member : { ...member, pushToken: null };
}

export const memberRoutes: Routes = (api, context) => {
  const { read } = context.database;

  api.get(
    '/members',
    {
      config: { access: 'admin' },
      schema: { summary: "The organization's members", response: { 200: itemsOf(memberSchema) } },
    },
    async (request) => {
      const viewer = memberOf(request);
      const members = await listMembers(read, viewer.orgId);
      return { items: members.map((member) => asSeenBy(viewer, member)) };
    },
  );

  api.put(
    '/members/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Change a member's role or sites, or deactivate or reactivate them",
        params: idParams,
        body: memberUpdateSchema,
        response: { 200: memberSchema },
      },
    },
    (request) =>
      writeAs(context, request, PEOPLE_WORK, async (tx, actor) =>
        asSeenBy(actor, await changeMember(context, tx, actor, request.params.id, request.body)),
      ),
  );

  api.get(
    '/members/:id/workload',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'How many unfinished cases a member holds at each site',
        params: idParams,
        response: { 200: itemsOf(siteLoadSchema) },
      },
    },
    async (request) => {
      const member = found(await findMember(read, memberOf(request).orgId, request.params.id));
      return { items: await siteLoadsOf(read, member.id) };
    },
  );
};
