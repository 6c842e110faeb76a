import { useMemo } from 'react';
import { useMembership } from '@/contexts/MemberContext';
import { observable } from '@/services/observable';
import type { SiteTreeState } from '@/services/sites/siteTrees';
import { useObservable } from './useObservable';

const NO_SITE = observable<SiteTreeState>({ tree: null, failure: null });

export function useSiteTree(siteId: string | null): SiteTreeState {
  const { trees } = useMembership().workspace;
  return useObservable(useMemo(() => (siteId ? trees.open(siteId) : NO_SITE), [trees, siteId]));
}
