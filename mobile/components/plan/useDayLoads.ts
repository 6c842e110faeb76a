import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useIsOnline } from '@/contexts/AccountContext';
import { useMemberState, useMembership } from '@/contexts/MemberContext';
import type { FailureCode } from '@/services/api/failure';
import { selectListedCases } from '@/services/cases/selectors';
import { failureOfQuery } from '@/services/management/failures';
import { estimateLoads, loadsByPerson, type PersonLoad } from '@/services/management/plan';
import { markStale, useDayLoadsQuery } from '@/services/management/queries';
import { watchState } from '@/services/store/store';

interface DayLoads {
  /** Null while they are fetched. */
  loads: PersonLoad[] | null;
  /** The server's totals can't be had, so these come from the cases on the device. */
  isEstimate: boolean;
  failure: FailureCode | null;
}

export function useDayLoads(day: string): DayLoads {
  const { member, workspace } = useMembership();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { currentData, error } = useDayLoadsQuery(day, { skip: !isOnline });
  const isEstimate = !isOnline || error !== undefined;
  const staff = useMemberState((state) => state.directory.staff);
  const cached = useMemberState((state) => (isEstimate ? selectListedCases(state, member) : null));

  // Every change to a case reaches an administrator's cache, or else brings a whole refresh.
  useEffect(() => {
    if (!isFocused) return;
    const refetch = (): void => markStale(workspace, 'workload');
    refetch();
    const stops = [
      watchState(workspace.store, ({ cases }) => cases.entries, refetch),
      watchState(workspace.store, ({ directory }) => directory.refreshedAt, refetch),
    ];
    return () => stops.forEach((stop) => stop());
  }, [workspace, isFocused]);

  const loads = useMemo(() => {
    const summaries = cached?.map(({ summary }) => summary);
    const totals = summaries ? estimateLoads(summaries, day) : currentData;
    return totals ? loadsByPerson(staff, totals) : null;
  }, [cached, currentData, staff, day]);
  return { loads, isEstimate, failure: failureOfQuery(error) };
}
