import {
  foldText,
  isEligibleAssignee,
  type Member,
  type MemberUpdate,
  type NewInvite,
  type Person,
  type SiteLoad,
} from '@janitorial/domain';
import type { Workspace } from '../workspace';
import { saveAndReload } from './failures';
import { markStale } from './queries';

export type Access = Pick<Member, 'role' | 'siteIds'>;
export type MemberChange = Omit<MemberUpdate, 'version'>;

export function lacksSite({ role, siteIds }: Access): boolean {
  return role !== 'admin' && siteIds.length === 0;
}

/** How many of a member's unfinished cases return to open if they become `changed`. */
export function countReleased(loads: SiteLoad[], changed: Person): number {
  return loads
    .filter(({ siteId }) => !isEligibleAssignee(changed, siteId))
    .reduce((sum, { cases }) => sum + cases, 0);
}

/** Keeps the items whose text holds every word of a query. */
export function createTextFilter<Item>(
  items: Item[],
  textOf: (item: Item) => string,
): (query: string) => Item[] {
  let texts: string[] | undefined;
  return (query) => {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    const folded = (texts ??= items.map((item) => foldText(textOf(item))));
    return items.filter((_, index) => words.every((word) => folded[index]!.includes(word)));
  };
}

export function saveMember(
  workspace: Workspace,
  { id, version }: Member,
  change: MemberChange,
): Promise<unknown> {
  return saveAndReload(workspace.api.updateMember(id, { ...change, version }), () =>
    markStale(workspace, 'members', 'workload'),
  );
}

export function sendInvite(workspace: Workspace, fields: NewInvite): Promise<unknown> {
  const { email, role, siteIds } = fields;
  return saveAndReload(
    workspace.api.invite(role === 'admin' ? { email, role } : { email, role, siteIds }),
    () => markStale(workspace, 'invites'),
  );
}

export function revokeInvite(workspace: Workspace, id: string): Promise<unknown> {
  return saveAndReload(workspace.api.revokeInvite(id), () => markStale(workspace, 'invites'));
}
