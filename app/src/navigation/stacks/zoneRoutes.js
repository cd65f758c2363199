import ZoneDirectory from '../../screens/Zones/ZoneDirectory';

export const zoneRoutes = [
  { name: 'ZoneDirectory', component: ZoneDirectory, path: 'zones' },
];
