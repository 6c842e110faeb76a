import {
  canReadCase,
  isListedFor,
  matchesFilter,
  newestFirst,
  type CaseFilter,
  type Member,
} from '@janitorial/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { OutboxItem } from '../outbox/items';
import { replayCase, type CaseView } from '../outbox/replay';
import type { ListProgress } from '../store/casesSlice';
import type { Place } from '../store/placesSlice';
import type { MemberState } from '../store/store';

const selectEntries = (state: MemberState): MemberState['cases']['entries'] => state.cases.entries;
const selectMember = (_: MemberState, member: Member): Member => member;

const selectItemsByCase = createSelector([(state: MemberState) => state.outbox.items], (items) => {
  const byCase = new Map<string, OutboxItem[]>();
  for (const item of items) byCase.set(item.caseId, [...(byCase.get(item.caseId) ?? []), item]);
  return byCase;
});

// A case's view keeps its identity until that case changes, so other rows are not drawn again.
const lastViews = new WeakMap<object, { inputs: unknown[]; view: CaseView | null }>();

function viewOf(
  entries: MemberState['cases']['entries'],
  id: string,
  items: OutboxItem[] = [],
  member: Member,
): CaseView | null {
  const entry = entries[id];
  const owner = entry ?? items[0];
  if (!owner || (entry && !canReadCase(member, entry.summary))) return null;
  const inputs = [member, ...items];
  const last = lastViews.get(owner);
  if (
    last?.inputs.length === inputs.length &&
    last.inputs.every((input, index) => input === inputs[index])
  ) {
    return last.view;
  }
  const view = replayCase(entry, items, member);
  lastViews.set(owner, { inputs, view });
  return view;
}

export function selectCaseView(state: MemberState, member: Member, id: string): CaseView | null {
  return viewOf(selectEntries(state), id, selectItemsByCase(state).get(id), member);
}

/** Every case on the device that belongs in the member's list, newest first. */
export const selectListedCases = createSelector(
  [selectEntries, selectItemsByCase, selectMember],
  (entries, itemsByCase, member) =>
    [...new Set([...Object.keys(entries), ...itemsByCase.keys()])]
      .flatMap((id) => viewOf(entries, id, itemsByCase.get(id), member) ?? [])
      .filter(({ summary }) => isListedFor(member, summary))
      .sort((a, b) => newestFirst(a.summary, b.summary)),
);

/** While more pages are to come, older cached cases are left out, so the list has no hidden gap. */
export function rowsOf(
  cases: CaseView[],
  filter: CaseFilter,
  loaded: ListProgress['loaded'],
): CaseView[] {
  const last = loaded?.nextCursor ? loaded.last : null;
  return cases.filter(
    ({ summary, unsent }) =>
      matchesFilter(summary, filter) &&
      (!last || unsent.length > 0 || newestFirst(summary, last) <= 0),
  );
}

/** Latest first. The member's cases fill in for a device that is new to them. */
export const selectRecentPlaces = createSelector(
  [(state: MemberState) => state.places, selectListedCases, selectMember],
  (places, cases, member): Place[] => {
    const reported = cases
      .map(({ summary }) => summary)
      .filter(({ reporterId }) => reporterId === member.id);
    return [
      ...new Map([...places, ...reported].map((place) => [place.locationId, place])).values(),
    ];
  },
);
