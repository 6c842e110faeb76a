import {
  buildTree,
  createLocationSearch,
  type Location,
  type LocationSearch,
  type LocationTree,
  type TreeNode,
} from '@janitorial/domain';
import type { SiteTree } from '../sites/siteTrees';

export interface WholeTree extends LocationTree {
  locations: Location[];
  /** How many nodes a report can name. */
  choosableCount: number;
  search: LocationSearch;
}

function countChoosable(nodes: TreeNode[]): number {
  return nodes.reduce(
    (sum, { location, children }) => sum + (location.archived ? 0 : 1 + countChoosable(children)),
    0,
  );
}

/** The latest version of each node. */
function merge(fetched: Location[], saved: Location[]): Location[] {
  const byId = new Map(fetched.map((location) => [location.id, location]));
  for (const location of saved) {
    if (location.version > (byId.get(location.id)?.version ?? 0)) byId.set(location.id, location);
  }
  return [...byId.values()];
}

/** A site's tree with its archived nodes, and with what was saved since it was fetched. */
export function wholeTreeOf(fetched: SiteTree, saved: Location[]): WholeTree {
  const { choosable, search } = fetched;
  const locations = saved.length > 0 ? merge(fetched.locations, saved) : fetched.locations;
  if (saved.length === 0 && locations.length === choosable.nodes.length)
    return { ...choosable, locations, choosableCount: locations.length, search };

  const tree = buildTree(locations, { withArchived: true });
  let searchAll: LocationSearch | undefined;
  return {
    ...tree,
    locations,
    choosableCount: countChoosable(tree.roots),
    search: (query, limit) => (searchAll ??= createLocationSearch(tree))(query, limit),
  };
}

/** The rows of an outline in which only the open branches show their children. */
export function unfold(nodes: TreeNode[], isOpen: (node: TreeNode) => boolean): TreeNode[] {
  return nodes.flatMap((node) =>
    node.children.length > 0 && isOpen(node) ? [node, ...unfold(node.children, isOpen)] : node,
  );
}
