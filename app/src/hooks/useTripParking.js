import { useNavigation } from '@react-navigation/native';
import { arrivalOf } from '@zoneahead/core/trips/timedRoute';

/** Opens Parking at a trip's destination, for its vehicle and its arrival. */
export function useTripParking(trip) {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('Parking', {
      place: trip.destination,
      arrival: {
        at: arrivalOf(trip),
        vehicleId: trip.vehicleId,
        isBanned: trip.prohibited.length > 0,
      },
    });
}
