import type { Location, LocationUpdate } from '@janitorial/domain';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useMembership } from '@/contexts/MemberContext';
import { wholeTreeOf, type WholeTree } from '@/services/management/outline';
import { saveLocation } from '@/services/management/sites';
import type { SiteTree } from '@/services/sites/siteTrees';
import { inBackground } from '@/services/tasks';

interface EditedTree {
  whole: WholeTree;
  save(id: string, update: LocationUpdate): Promise<void>;
}

/** Shows each saved node from the reply. A large tree takes seconds to fetch, so that waits until the screen is left. */
export function useEditedTree(siteId: string, fetched: SiteTree): EditedTree {
  const { workspace } = useMembership();
  const navigation = useNavigation();
  const [saved, setSaved] = useState<Location[]>([]);
  const refresh = useCallback(
    () => inBackground(workspace.trees.refresh(siteId)),
    [workspace, siteId],
  );
  useFocusEffect(useCallback(() => refresh, [refresh]));

  return {
    whole: useMemo(() => wholeTreeOf(fetched, saved), [fetched, saved]),
    async save(id, update) {
      const location = await saveLocation(workspace, id, update);
      setSaved((before) => [...before, location]);
      if (!navigation.isFocused()) refresh();
    },
  };
}
