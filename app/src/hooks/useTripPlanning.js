import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';
import { planFormRules } from '@zoneahead/core/schemas/trip';
import { planTrip } from '../store/slices/tripPlanning';
import { useDepartureForm } from './useDepartureForm';
import { useDeviceAccess } from './useDeviceAccess';
import { useGarage } from './useGarage';
import { useTask } from './useTask';
import { useVehicle } from './useVehicle';

export const HERE = { isHere: true, label: 'Current location' };

/** A plan that arrives after the driver has left the screen is let go. */
export function useTripPlanning(onPlanned) {
  const navigation = useNavigation();
  return useTask(planTrip, {
    onDone: plan => navigation.isFocused() && onPlanned(plan),
  });
}

/** The Plan form. Its values stay through a failure and after a plan. */
export function usePlanForm({ onPlanned, prefill }) {
  const { canLocate } = useDeviceAccess();
  const { chosen } = useGarage();
  const { run, isBusy, fault, reset: clearFault } = useTripPlanning(onPlanned);
  const form = useDepartureForm({
    rulesAt: planFormRules,
    others: { origin: null, destination: null, vehicleId: null },
    fault,
    onSubmit: journey => run({ ...journey, vehicleId: vehicle?.id ?? null }),
  });
  const { getValues, change } = form;
  const vehicle = useVehicle(form.values.vehicleId) ?? chosen;

  useEffect(() => {
    if (canLocate && !getValues('origin')) change({ origin: HERE });
  }, [canLocate, getValues, change]);

  useEffect(() => {
    if (prefill) change({ ...prefill, isLater: false });
  }, [prefill, change]);

  return {
    ...form,
    vehicle,
    isBusy,
    fault: fault?.fields ? null : fault,
    change(changes) {
      clearFault();
      change(changes);
    },
  };
}
