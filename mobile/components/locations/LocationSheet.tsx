import type { TreeNode } from '@janitorial/domain';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import { SearchField } from '@/components/ui/Field';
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

function Finder({
  siteName,
  tree,
  recents,
  ...choice
}: Omit<LocationSheetProps, 'onClose'>): ReactNode {
  const { t } = useWording();
  const [query, setQuery] = useState('');
  const [branchId, setBranchId] = useState<string | null>(null);
  const open = useCallback((node: TreeNode | null) => setBranchId(node?.location.id ?? null), []);
  const matches = useMemo(
    () => (query.trim() ? tree.search(query, MATCHES_SHOWN) : null),
    [tree, query],
  );
  // In a browser the first searches of a large tree take several times as long as later ones.
  const warmUp = (): void => WARM_UP_QUERIES.forEach((trial) => tree.search(trial, MATCHES_SHOWN));
  const isSearching = matches !== null;
  // Neither the opening nor the first keystroke waits for the list that it does not show.
  const isOpened = useDeferredValue(true, false);
  const wasSearching = useDeferredValue(isSearching);

  return (
    <>
      <Box className="px-4 pb-2">
        <SearchField
          label={t('locations.search')}
          value={query}
          onChangeText={setQuery}
          onFocus={warmUp}
        />
      </Box>
      <Box className="relative flex-1">
        {!(isSearching && wasSearching) && (
          <Box aria-hidden={isSearching} className="flex-1">
            <TreeBrowser
              siteName={siteName}
              roots={tree.choosable.roots}
              recents={recents}
              branch={(branchId && tree.choosable.byId.get(branchId)) || null}
              onOpen={open}
              {...choice}
            />
          </Box>
        )}
        {/* The matches cover the tree, which is slow to take down. */}
        <Box className={isSearching ? 'absolute inset-0 bg-card' : 'hidden'}>
          {(isOpened || isSearching) && <MatchList matches={matches} {...choice} />}
        </Box>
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
