import type { CaseFilter } from '@janitorial/domain';
import { useEffect, useEffectEvent } from 'react';
import { useCaseList, type CaseList } from '@/hooks/useCaseList';

/** Pages to the end by itself, because a plan that leaves cases out would mislead. */
export function useEveryCase(filter: CaseFilter): CaseList {
  const list = useCaseList(filter);
  const wantsMore = list.hasMore && !list.isLoading && !list.failure;
  const loadMore = useEffectEvent(list.loadMore);
  useEffect(() => {
    if (wantsMore) loadMore();
  }, [wantsMore, list.rows]);
  return list;
}
