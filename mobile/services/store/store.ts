import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import type { Api } from '../api/endpoints';
import { casesSlice } from './casesSlice';
import { directorySlice } from './directorySlice';
import { onlineQueries } from './onlineQueries';
import { outboxSlice } from './outboxSlice';
import { placesSlice } from './placesSlice';

const reducer = combineSlices(casesSlice, directorySlice, outboxSlice, placesSlice, onlineQueries);

export type MemberState = ReturnType<typeof reducer>;
export type MemberStore = Store<MemberState>;

/** Each signed-in member gets a new store, so a late reply can't reach the next person. */
export function createMemberStore(api: Api, preloadedState: Partial<MemberState>): MemberStore {
  return configureStore({
    reducer,
    preloadedState,
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: api },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(onlineQueries.middleware),
  });
}

/** Calls `listener` whenever one part of the state is replaced. */
export function watchState(
  store: MemberStore,
  select: (state: MemberState) => unknown,
  listener: () => void,
): () => void {
  let last = select(store.getState());
  return store.subscribe(() => {
    const current = select(store.getState());
    if (current === last) return;
    last = current;
    listener();
  });
}
