import { createSelector } from '@reduxjs/toolkit';
import { LINKS } from '../../config/links';
import { selectTrips } from '../slices/trips';

export const selectTripNotices = createSelector(selectTrips, trips =>
  trips
    .filter(({ status }) => status === 'planned')
    .map(({ id, destination, departAt }) => ({
      id: `trip/${id}/${departAt}`,
      title: `Time to leave: ${destination.label}`,
      body: 'Tap to start your drive with zone warnings on.',
      fireAt: departAt,
      link: LINKS.startTrip(id),
    })),
);
