import type { Location, LocationUpdate, SiteUpdate } from '@janitorial/domain';
import type { Workspace } from '../workspace';
import { reloadIfRefused, saveAndReload } from './failures';

export function saveSite(
  { api, directory }: Workspace,
  id: string,
  update: SiteUpdate,
): Promise<unknown> {
  return saveAndReload(api.saveSite(id, update), directory.refreshSites);
}

export function saveLocation(
  { api, trees }: Workspace,
  id: string,
  update: LocationUpdate,
): Promise<Location> {
  return reloadIfRefused(api.saveLocation(id, update), () => trees.refresh(update.siteId));
}

export function importLocations(
  { api, trees }: Workspace,
  siteId: string,
  paths: string[][],
): Promise<{ created: number }> {
  return saveAndReload(api.importLocations(siteId, paths), () => trees.refresh(siteId));
}
