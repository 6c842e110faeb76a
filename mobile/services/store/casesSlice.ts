import type { Case, CaseDetail, Photo } from '@janitorial/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FailureCode } from '../api/failure';

export type Timeline = Pick<CaseDetail, 'events' | 'photos' | 'updatedAt'>;

/** The last server state of a case. A case known only from a list has no timeline. */
export interface CaseEntry {
  summary: Case;
  timeline: Timeline | null;
}

/** How far one filter's list has been paged. Its rows come from the entries. */
export interface ListProgress {
  /** Null until the first page is in. */
  loaded: {
    count: number;
    last: Pick<Case, 'id' | 'createdAt'> | null;
    nextCursor: string | null;
  } | null;
  isLoading: boolean;
  failure: FailureCode | null;
}

export interface CasesState {
  entries: Record<string, CaseEntry>;
  lists: Record<string, ListProgress>;
}

export const UNLOADED_LIST: ListProgress = { loaded: null, isLoading: false, failure: null };

const initialState: CasesState = { entries: {}, lists: {} };

export const casesSlice = createSlice({
  name: 'cases',
  initialState,
  reducers: {
    entriesStored(state, { payload }: PayloadAction<CaseEntry[]>) {
      for (const entry of payload) state.entries[entry.summary.id] = entry;
    },
    entriesDropped(state, { payload }: PayloadAction<string[]>) {
      for (const id of payload) delete state.entries[id];
    },
    photoArrived(state, { payload: photo }: PayloadAction<Photo>) {
      const photos = state.entries[photo.caseId]?.timeline?.photos;
      if (photos && !photos.some(({ id }) => id === photo.id)) photos.push(photo);
    },
    listChanged(
      state,
      { payload: { key, ...change } }: PayloadAction<{ key: string } & Partial<ListProgress>>,
    ) {
      state.lists[key] = { ...(state.lists[key] ?? UNLOADED_LIST), ...change };
    },
    listForgotten(state, { payload: key }: PayloadAction<string>) {
      delete state.lists[key];
    },
  },
});

export const { entriesStored, entriesDropped, photoArrived, listChanged, listForgotten } =
  casesSlice.actions;
