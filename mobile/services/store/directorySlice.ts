import type { Member, Person, Site } from '@janitorial/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StaffMember = Person & Pick<Member, 'displayName'>;

/** What the app keeps, besides cases and trees, to work offline. */
export interface Directory {
  /** In natural order. Null until first fetched. */
  sites: Site[] | null;
  /** Active janitors and administrators in natural order; only administrators get them. */
  staff: StaffMember[];
  /** When the cases were last fetched. */
  refreshedAt: number | null;
}

const initialState: Directory = { sites: null, staff: [], refreshedAt: null };

export const directorySlice = createSlice({
  name: 'directory',
  initialState,
  reducers: {
    directoryChanged: (state, { payload }: PayloadAction<Partial<Directory>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { directoryChanged } = directorySlice.actions;
