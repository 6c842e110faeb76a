import { belongsToSite, type Member, type Site, type SiteUpdate } from '@janitorial/domain';
import { itemsOf, siteSchema, siteUpdateSchema } from '@janitorial/domain/schemas';
import { PLACE_WORK, memberOf, writeAs } from '../auth/access';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/errors';
import { answerSaved, idParams, savedReplies, type Routes, type Saved } from '../http/routes';
import { noteRename } from '../organizations/queries';
import { lockSite, newPlace, placeChanges } from './places';
import { findSite, insertSite, listSites, toSite } from './queries';

async function saveSite(
  tx: Transaction,
  actor: Member,
  id: string,
  update: SiteUpdate,
): Promise<Saved<Site>> {
  const { db } = tx;
  const { orgId } = actor;
  await lockSite(tx, id);
  const site = await findSite(db, id);
  if (!site && update.version === undefined) {
    return { record: await insertSite(db, { id, orgId, ...newPlace(actor, update) }), isNew: true };
  }
  if (site?.orgId !== orgId) throw new ApiError('not_found');

  const changes = placeChanges(site, actor, update);
  if (changes) {
    await db.updateTable('sites').set(changes).where('id', '=', id).execute();
    if (changes.name !== site.name) await noteRename(db, orgId);
  }
  return { record: toSite({ ...site, ...changes }), isNew: false };
}

export const siteRoutes: Routes = (api, context) => {
  api.get(
    '/sites',
    { schema: { summary: "The caller's sites", response: { 200: itemsOf(siteSchema) } } },
    async (request) => {
      const member = memberOf(request);
      const sites = await listSites(context.database.read, member.orgId);
      return { items: sites.filter(({ id }) => belongsToSite(member, id)) };
    },
  );

  api.put(
    '/sites/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Create a site (no version), or rename, archive or restore it',
        params: idParams,
        body: siteUpdateSchema,
        response: savedReplies(siteSchema),
      },
    },
    async (request, reply) => {
      const saved = await writeAs(context, request, PLACE_WORK, (tx, actor) =>
        saveSite(tx, actor, request.params.id, request.body),
      );
      return answerSaved(reply, saved);
    },
  );
};
