import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { oldestFirst, type OutboxItem } from '../outbox/items';

export interface OutboxState {
  /** A mirror of what is on disk, oldest first. */
  items: OutboxItem[];
  upload: { photoId: string; share: number } | null;
}

const initialState: OutboxState = { items: [], upload: null };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemsMirrored(state, { payload }: PayloadAction<OutboxItem[]>) {
      state.items = [...payload].sort(oldestFirst);
    },
    uploadChanged(state, { payload }: PayloadAction<OutboxState['upload']>) {
      state.upload = payload;
    },
  },
});

export const { itemsMirrored, uploadChanged } = outboxSlice.actions;
