export function watchTrips() {}
