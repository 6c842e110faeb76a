import type { Me, Member } from '@janitorial/domain';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { Provider, useSelector } from 'react-redux';
import type { MemberState } from '@/services/store/store';
import type { Workspace } from '@/services/workspace';

export interface Membership {
  me: Me;
  member: Member;
  workspace: Workspace;
}

const MemberContext = createContext<Membership | null>(null);

export function MemberProvider({
  me,
  member,
  workspace,
  children,
}: Membership & { children: ReactNode }): ReactNode {
  const membership = useMemo(() => ({ me, member, workspace }), [me, member, workspace]);
  return (
    <Provider store={workspace.store}>
      <MemberContext value={membership}>{children}</MemberContext>
    </Provider>
  );
}

/** The signed-in, active member. Only for screens under `app/(member)`. */
export function useMembership(): Membership {
  const membership = use(MemberContext);
  if (!membership) throw new Error('useMembership needs a MemberProvider');
  return membership;
}

export const useMemberState = useSelector.withTypes<MemberState>();
