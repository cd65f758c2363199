import SavedTrips from '../../screens/Plan/SavedTrips';
import TripSummary from '../../screens/Plan/TripSummary';

export const planRoutes = [
  { name: 'TripSummary', component: TripSummary },
  { name: 'SavedTrips', component: SavedTrips, path: 'trips' },
];
