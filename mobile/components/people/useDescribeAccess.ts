import { useMemberState } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import type { Access } from '@/services/management/people';

const SITES_NAMED = 3;

/** "Janitor · Main campus, Annex" */
export function useDescribeAccess(): (access: Access) => string {
  const { t } = useWording();
  const sites = useMemberState((state) => state.directory.sites) ?? [];
  return ({ role, siteIds }) => {
    const names = sites.filter(({ id }) => siteIds.includes(id)).map(({ name }) => name);
    const others = names.length > SITES_NAMED ? ` +${names.length - SITES_NAMED}` : '';
    const where =
      role === 'admin' ? t('people.allSites') : names.slice(0, SITES_NAMED).join(', ') + others;
    return [t(`role.${role}`), where].filter(Boolean).join(' · ');
  };
}
