import type { CaseFilter } from '@janitorial/domain';
import { useEffect } from 'react';
import { useCaseList, type CaseList } from '@/hooks/useCaseList';

/** Pages to the end by itself, because a plan that leaves cases out would mislead. */
export function useEveryCase(filter: CaseFilter): CaseList {
  const list = useCaseList(filter);
  useEffect(() => {
    if (list.hasMore && !list.isLoading && !list.failure) list.loadMore();
  }, [list]);
  return list;
}
