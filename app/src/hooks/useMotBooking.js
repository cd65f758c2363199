import { dueDatesOf } from '@zoneahead/core/vehicles/deadlines';
import { recordBookingReferral } from '../store/slices/nearby';
import { useProfile } from './useProfile';
import { useWrite } from './useWrite';

/** The `details` that a booking page can be given, and how to record a visit. */
export function useMotBooking(vehicle) {
  const write = useWrite();
  const { name, email, postcode } = useProfile().profile ?? {};
  const [{ dueDate: motExpiry }] = dueDatesOf(vehicle);
  return {
    details: {
      registration: vehicle.registration,
      name,
      email,
      postcode,
      motExpiry,
    },
    recordVisit: partner => write(recordBookingReferral(vehicle.id, partner)),
  };
}
