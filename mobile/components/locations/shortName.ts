import { joinPath, nameKey, pathOf, type LocationTree, type TreeNode } from '@janitorial/domain';

/** The end of a node's path: as much of it as tells the node from its namesakes. */
export function shortNameOf(node: TreeNode, tree: LocationTree): string {
  const path = pathOf(node);
  const { name } = node.location;
  const namesakes = tree.nodes
    .filter(
      (other) =>
        other !== node &&
        other.location.name.length === name.length &&
        nameKey(other.location.name) === nameKey(name),
    )
    .map(pathOf);
  const endOf = (names: string[], length: number): string => joinPath(names.slice(-length));
  for (let length = 1; length < path.length; length++) {
    const end = endOf(path, length);
    if (!namesakes.some((other) => nameKey(endOf(other, length)) === nameKey(end))) return end;
  }
  return joinPath(path);
}
