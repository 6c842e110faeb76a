import { sortNaturally } from '@janitorial/domain';
import pLimit from 'p-limit';
import type { MemberContext } from '../context';
import { directoryChanged, type StaffMember } from '../store/directorySlice';
import { coalesced, inBackground } from '../tasks';
import type { SiteTrees } from './siteTrees';

export interface DirectorySync {
  /** Fetches the member's sites, and then their trees in the background. */
  refreshSites(): Promise<void>;
  refreshStaff(): Promise<void>;
}

export function createDirectorySync(
  { api, store, member }: MemberContext,
  trees: SiteTrees,
): DirectorySync {
  const fewAtOnce = pLimit(2);

  const refreshTrees = coalesced(async () => {
    const sites = store.getState().directory.sites ?? [];
    await trees.keepOnly(sites.map(({ id }) => id));
    await Promise.allSettled(
      sites.filter(({ archived }) => !archived).map(({ id }) => fewAtOnce(trees.refresh, id)),
    );
  });

  async function fetchStaff(): Promise<StaffMember[]> {
    if (member().role !== 'admin') return [];
    return (await api.members())
      .filter(({ active, role }) => active && role !== 'reporter')
      .map(({ id, orgId, displayName, role, siteIds, active }) => ({
        id,
        orgId,
        displayName,
        role,
        siteIds,
        active,
      }));
  }

  return {
    refreshSites: coalesced(async () => {
      store.dispatch(
        directoryChanged({ sites: sortNaturally(await api.sites(), ({ name }) => name) }),
      );
      inBackground(refreshTrees());
    }),
    refreshStaff: coalesced(async () => {
      const staff = sortNaturally(await fetchStaff(), ({ displayName }) => displayName);
      store.dispatch(directoryChanged({ staff }));
    }),
  };
}
