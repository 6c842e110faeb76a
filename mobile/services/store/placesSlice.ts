import type { Case } from '@janitorial/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const REMEMBERED_PLACES = 30;

export type Place = Pick<Case, 'siteId' | 'locationId'>;

/** Where this member has reported from this device, latest first. */
export const placesSlice = createSlice({
  name: 'places',
  initialState: [] as Place[],
  reducers: {
    placeUsed: (places, { payload: { siteId, locationId } }: PayloadAction<Place>) =>
      [{ siteId, locationId }, ...places.filter((place) => place.locationId !== locationId)].slice(
        0,
        REMEMBERED_PLACES,
      ),
  },
});

export const { placeUsed } = placesSlice.actions;
