/** Where notifications lead. Each matches a route's `path` in navigation/. */
export const LINKS = {
  map: 'zoneahead://map',
  toPay: 'zoneahead://to-pay',
  startTrip: id => `zoneahead://map?startTripId=${id}`,
  vehicle: id => `zoneahead://vehicle/${id}`,
};
