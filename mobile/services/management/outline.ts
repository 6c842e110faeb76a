import {
  buildTree,
  createLocationSearch,
  type LocationSearch,
  type LocationTree,
  type TreeNode,
} from '@janitorial/domain';
import type { SiteTree } from '../sites/siteTrees';

export interface WholeTree extends LocationTree {
  search: LocationSearch;
}

/** A site's tree with its archived nodes. */
export function wholeTreeOf({ locations, choosable, search }: SiteTree): WholeTree {
  if (locations.length === choosable.nodes.length) return { ...choosable, search };
  const tree = buildTree(locations, { withArchived: true });
  let searchAll: LocationSearch | undefined;
  return {
    ...tree,
    search: (query, limit) => (searchAll ??= createLocationSearch(tree))(query, limit),
  };
}

/** The rows of an outline in which only the open branches show their children. */
export function unfold(nodes: TreeNode[], isOpen: (node: TreeNode) => boolean): TreeNode[] {
  return nodes.flatMap((node) =>
    node.children.length > 0 && isOpen(node) ? [node, ...unfold(node.children, isOpen)] : node,
  );
}
