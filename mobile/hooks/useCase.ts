import { router } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useMemberState, useMembership } from '@/contexts/MemberContext';
import { failureCodeOf, type FailureCode } from '@/services/api/failure';
import { selectCaseView } from '@/services/cases/selectors';
import type { CaseView } from '@/services/outbox/replay';

export interface OpenCase {
  view: CaseView | null;
  /** Whether the server has been asked yet, and how that went. */
  fetch: 'pending' | 'done' | FailureCode;
  reload(): void;
}

export function useCase(id: string): OpenCase {
  const { member, workspace } = useMembership();
  const view = useMemberState((state) => selectCaseView(state, member, id));
  // A report that is still queued is not on the server to be fetched.
  const [wasQueued] = useState(() => view?.unsent[0]?.kind === 'report');
  const [fetch, setFetch] = useState<OpenCase['fetch']>(wasQueued ? 'done' : 'pending');

  // If its id turns out to be taken, a queued report moves to a new one.
  const movedId = useMemberState(
    ({ outbox }) => outbox.items.find((item) => item.id === id)?.caseId,
  );
  useEffect(() => {
    if (wasQueued && movedId && movedId !== id) router.setParams({ id: movedId });
  }, [wasQueued, movedId, id]);

  const load = useCallback(
    () =>
      void workspace.cache
        .load(id)
        .then(() => 'done' as const, failureCodeOf)
        .then(setFetch),
    [workspace, id],
  );
  useEffect(() => {
    if (!wasQueued) load();
    return workspace.cases.watchCase(id);
  }, [workspace, id, wasQueued, load]);

  return {
    view,
    fetch,
    reload() {
      setFetch('pending');
      load();
    },
  };
}
