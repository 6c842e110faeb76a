import { availableActions, type ActionType } from '@janitorial/domain';
import { useState } from 'react';
import { useMembership } from '@/contexts/MemberContext';
import { isLink } from '@/services/outbox/items';
import type { CaseView } from '@/services/outbox/replay';

export type Move = Exclude<ActionType, 'commented'>;

export interface Offer {
  /** The case as it was when the buttons were drawn. Actions carry its version. */
  basis: CaseView;
  moves: Move[];
  /** Someone else has changed the case since. */
  isOutdated: boolean;
  reload(): void;
}

/** Whether the member has queued a link, or had one refused, between two views of a case. */
function hasOwnNews(before: CaseView, after: CaseView): boolean {
  const markOf = ({ id, state }: CaseView['items'][number]): string =>
    `${id} ${state === 'refused'}`;
  const known = new Set(before.items.map(markOf));
  const wasUndone = after.seen.version < before.seen.version;
  return wasUndone || after.items.filter(isLink).some((item) => !known.has(markOf(item)));
}

/** The buttons of a case. For staff they never change under the finger; a reporter's follow the case. */
export function useOffer(view: CaseView, now: Date): Offer {
  const { member } = useMembership();
  const [basis, setBasis] = useState(view);
  const hasRefusal = view.unsent.some((item) => isLink(item) && item.state === 'refused');
  const follows =
    member.role === 'reporter' ||
    hasRefusal ||
    view.seen.version === basis.seen.version ||
    hasOwnNews(basis, view);
  if (follows && basis !== view) setBasis(view);

  const shown = follows ? view : basis;
  return {
    basis: shown,
    moves: availableActions(shown.summary, member, now).filter((type) => type !== 'commented'),
    isOutdated: !follows,
    reload: () => setBasis(view),
  };
}
