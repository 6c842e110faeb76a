import type { Location } from '../schemas/records';
import { sortNaturally } from './names';

export interface TreeNode {
  location: Location;
  parent: TreeNode | null;
  children: TreeNode[];
  /** The node's place in `LocationTree.nodes`. */
  position: number;
}

export interface LocationTree {
  roots: TreeNode[];
  /** Depth first in natural order, so a parent comes before its children. */
  nodes: TreeNode[];
  byId: Map<string, TreeNode>;
}

/** Without `withArchived`, an archived node hides all that is below it too. */
export function buildTree(
  locations: readonly Location[],
  { withArchived = false } = {},
): LocationTree {
  const byParent = new Map<string | null, Location[]>();
  for (const location of locations) {
    if (location.archived && !withArchived) continue;
    const siblings = byParent.get(location.parentId);
    if (siblings) siblings.push(location);
    else byParent.set(location.parentId, [location]);
  }

  const nodes: TreeNode[] = [];
  const byId = new Map<string, TreeNode>();
  function growBelow(parent: TreeNode | null): TreeNode[] {
    const siblings = byParent.get(parent?.location.id ?? null);
    if (!siblings) return [];
    return sortNaturally(siblings, ({ name }) => name).map((location) => {
      const node: TreeNode = { location, parent, children: [], position: nodes.length };
      nodes.push(node);
      byId.set(location.id, node);
      node.children = growBelow(node);
      return node;
    });
  }
  return { roots: growBelow(null), nodes, byId };
}

/** The nodes from the top level down to this one. */
export function lineageOf(node: TreeNode): TreeNode[] {
  return node.parent ? [...lineageOf(node.parent), node] : [node];
}

export function pathOf(node: TreeNode): string[] {
  return lineageOf(node).map(({ location }) => location.name);
}
