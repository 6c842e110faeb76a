import { lineageOf, type TreeNode } from '@janitorial/domain';
import { useCallback, useMemo, useState } from 'react';
import { unfold, type WholeTree } from '@/services/management/outline';

const MATCHES_SHOWN = 50;
const LARGEST_UNFOLDED = 30;

interface Outline {
  rows: TreeNode[];
  /** A small tree starts with every branch open, and needs no search. */
  isSmall: boolean;
  query: string;
  isSearching: boolean;
  hasMoreMatches: boolean;
  setQuery(query: string): void;
  isOpen(node: TreeNode): boolean;
  setOpen(node: TreeNode, isOpen: boolean): void;
}

export function useOutline(tree: WholeTree): Outline {
  const [query, setQuery] = useState('');
  const [toggled, setToggled] = useState<Record<string, boolean>>({});
  const isSmall = tree.nodes.length <= LARGEST_UNFOLDED;
  const isSearching = query.trim() !== '';

  const isOpen = useCallback(
    ({ location, parent }: TreeNode) =>
      toggled[location.id] ?? (isSmall || (!parent && tree.roots.length === 1)),
    [toggled, isSmall, tree],
  );
  const setOpen = useCallback((node: TreeNode, opens: boolean) => {
    const changed = (opens ? lineageOf(node) : [node]).map(({ location }) => [location.id, opens]);
    setToggled((before) => ({ ...before, ...Object.fromEntries(changed) }));
  }, []);
  const rows = useMemo(
    () => (isSearching ? tree.search(query, MATCHES_SHOWN) : unfold(tree.roots, isOpen)),
    [tree, query, isSearching, isOpen],
  );

  const hasMoreMatches = isSearching && rows.length === MATCHES_SHOWN;
  return { rows, isSmall, query, isSearching, hasMoreMatches, setQuery, isOpen, setOpen };
}
