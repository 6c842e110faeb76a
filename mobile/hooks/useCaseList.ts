import type { CaseFilter } from '@janitorial/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useIsOnline } from '@/contexts/AccountContext';
import { useMemberState, useMembership } from '@/contexts/MemberContext';
import type { FailureCode } from '@/services/api/failure';
import { listKeyOf } from '@/services/cases/caseLists';
import { rowsOf, selectListedCases } from '@/services/cases/selectors';
import type { CaseView } from '@/services/outbox/replay';
import { UNLOADED_LIST } from '@/services/store/casesSlice';
import { inBackground } from '@/services/tasks';

export interface CaseList {
  rows: CaseView[];
  isLoading: boolean;
  hasMore: boolean;
  failure: FailureCode | null;
  loadMore(): void;
}

/** The member's cases for a filter: from the cache at once, then kept fresh and paged. */
export function useCaseList(wanted: CaseFilter): CaseList {
  const { member, workspace } = useMembership();
  const isOnline = useIsOnline();
  const key = listKeyOf(wanted);
  const filter = useMemo(() => JSON.parse(key) as CaseFilter, [key]);
  useEffect(() => workspace.lists.watch(filter), [workspace, filter]);

  // A list behind another screen is not drawn again until it is back in view.
  const isInView = useIsFocused();
  const cases = useMemberState(
    (state) => selectListedCases(state, member),
    (shown, next) => shown === next || !isInView,
  );
  const { loaded, isLoading, failure } = useMemberState(
    (state) => state.cases.lists[key] ?? UNLOADED_LIST,
  );
  const paging = isOnline ? loaded : null;

  return {
    rows: useMemo(() => rowsOf(cases, filter, paging), [cases, filter, paging]),
    isLoading: isOnline && (isLoading || (!loaded && !failure)),
    hasMore: Boolean(paging?.nextCursor),
    failure,
    loadMore: () => inBackground(workspace.lists.loadMore(filter)),
  };
}
