import { randomUUID } from 'node:crypto';
import type { Organization } from '@janitorial/domain';
import { foundedSchema, newOrganizationSchema } from '@janitorial/domain/schemas';
import { lockAddress } from '../auth/users';
import { ApiError } from '../http/errors';
import type { Routes } from '../http/routes';
import { findMemberByEmail, insertMember } from '../people/queries';
import { insertSite } from '../sites/queries';
import { insertOrganization } from './queries';

export const organizationRoutes: Routes = (api, context) => {
  api.post(
    '/organizations',
    {
      config: { access: 'notDeactivated' },
      schema: {
        summary: 'Found an organization, with its first site',
        body: newOrganizationSchema,
        response: { 201: foundedSchema },
      },
    },
    async ({ body, session: { user } }, reply) => {
      const now = context.now();
      const organization: Organization = {
        id: randomUUID(),
        name: body.name,
        defaultLanguage: body.language,
        createdAt: now.toISOString(),
      };
      const founded = await context.database.write(async (tx) => {
        const { db } = tx;
        await lockAddress(tx, user.email);
        if (await findMemberByEmail(db, user.email)) throw new ApiError('already_member');
        await insertOrganization(db, organization);
        const site = await insertSite(db, {
          id: randomUUID(),
          orgId: organization.id,
          name: body.siteName,
          archived: 0,
          origin: null,
        });
        const founder = { role: 'admin' as const, siteIds: [site.id] };
        const member = await insertMember(db, user, organization, founder, now);
        return { organization, member, site };
      });
      return reply.code(201).send(founded);
    },
  );
};
