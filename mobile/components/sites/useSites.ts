import type { Site } from '@janitorial/domain';
import { useWhenShown } from '@/components/management/useWhenShown';
import { useMemberState, useMembership } from '@/contexts/MemberContext';
import { useTask } from '@/hooks/useTask';
import type { FailureCode } from '@/services/api/failure';

interface SiteList {
  /** Null until first fetched. */
  sites: Site[] | null;
  isLoading: boolean;
  failure: FailureCode | null;
  refresh(): void;
}

/** The organization's sites. They and their trees are checked whenever the screen is shown. */
export function useSites(): SiteList {
  const { directory } = useMembership().workspace;
  const sites = useMemberState((state) => state.directory.sites);
  const { run, isBusy, failure } = useTask();
  const refresh = (): void => void run(directory.refreshSites);
  useWhenShown(refresh);
  return { sites, isLoading: isBusy || (!sites && !failure), failure, refresh };
}
