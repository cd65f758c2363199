import { useDispatch } from 'react-redux';
import { dueDatesOf } from '@zoneahead/core/vehicles/deadlines';
import { recordBookingReferral } from '../store/slices/nearby';
import { toastProblem } from '../utils/toasts';
import { useProfile } from './useProfile';

/** The `details` that a booking page can be given, and how to record a visit. */
export function useMotBooking(vehicle) {
  const dispatch = useDispatch();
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
    recordVisit: partner =>
      dispatch(recordBookingReferral(vehicle.id, partner)).catch(fault =>
        toastProblem(fault.message),
      ),
  };
}
