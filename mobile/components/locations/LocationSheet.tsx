import type { TreeNode } from '@janitorial/domain';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import { SearchField } from '@/components/ui/Field';
import { Pane } from '@/components/ui/Pane';
import { Sheet } from '@/components/ui/Sheet';
import { useWording } from '@/contexts/WordingContext';
import type { SiteTree } from '@/services/sites/siteTrees';
import { MATCHES_SHOWN, MatchList } from './MatchList';
import type { NodeChoice } from './PathRow';
import { TreeBrowser } from './TreeBrowser';

const WARM_UP_QUERIES = ['o', 'r 1'];

interface LocationSheetProps extends NodeChoice {
  siteName: string;
  tree: SiteTree;
  recents: TreeNode[];
  onClose(): void;
}

/** It keeps its own text, so that a keystroke draws only the matches. */
const QueryField = memo(function QueryField({
  tree,
  onChange,
}: {
  tree: SiteTree;
  onChange(query: string): void;
}): ReactNode {
  const { t } = useWording();
  // In a browser the first searches of a large tree take several times as long as later ones.
  const warmUp = (): void => WARM_UP_QUERIES.forEach((trial) => tree.search(trial, MATCHES_SHOWN));
  return (
    <Box className="px-4 pb-2">
      <SearchField label={t('locations.search')} onChangeText={onChange} onFocus={warmUp} />
    </Box>
  );
});

function Finder({
  siteName,
  tree,
  recents,
  ...choice
}: Omit<LocationSheetProps, 'onClose'>): ReactNode {
  const [query, setQuery] = useState('');
  const [branchId, setBranchId] = useState<string | null>(null);
  const open = useCallback((node: TreeNode | null) => setBranchId(node?.location.id ?? null), []);
  const matches = useMemo(
    () => (query.trim() ? tree.search(query, MATCHES_SHOWN) : null),
    [tree, query],
  );
  const isSearching = matches !== null;
  // The opening does not wait for the list that it does not show.
  const isOpened = useDeferredValue(true, false);

  return (
    <>
      <QueryField tree={tree} onChange={setQuery} />
      <Box className="relative flex-1">
        <Pane isShown={!isSearching}>
          <TreeBrowser
            siteName={siteName}
            roots={tree.choosable.roots}
            recents={recents}
            branch={(branchId && tree.choosable.byId.get(branchId)) || null}
            onOpen={open}
            {...choice}
          />
        </Pane>
        {(isOpened || isSearching) && (
          <Pane isShown={isSearching}>
            <MatchList matches={matches} {...choice} />
          </Pane>
        )}
      </Box>
    </>
  );
}

export function LocationSheet({ onClose, ...finder }: LocationSheetProps): ReactNode {
  const { t } = useWording();
  return (
    <Sheet isTall title={t('locations.title')} onClose={onClose}>
      <Finder {...finder} />
    </Sheet>
  );
}
