import BookMot from '../../screens/Booking/BookMot';
import PartnerPage from '../../screens/Booking/PartnerPage';
import FuelPrices from '../../screens/Nearby/FuelPrices';
import ParkingFinder from '../../screens/Nearby/ParkingFinder';

export const nearbyRoutes = [
  { name: 'Parking', component: ParkingFinder, path: 'parking' },
  { name: 'Fuel', component: FuelPrices, path: 'fuel' },
  { name: 'BookMot', component: BookMot },
  // No path: a link must never open an address of its choice inside the app.
  { name: 'PartnerPage', component: PartnerPage },
];
