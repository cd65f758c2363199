import { useEffect } from 'react';
import {
  londonClock,
  londonDate,
  londonTime,
} from '@zoneahead/core/time/london';
import { planFormRules } from '@zoneahead/core/schemas/trip';
import { HOUR_MS } from '@zoneahead/core/time/units';
import { planTrip } from '../store/slices/tripPlanning';
import { useDeviceAccess } from './useDeviceAccess';
import { useGarage } from './useGarage';
import { useMinute } from './useMinute';
import { useRuledForm } from './useRuledForm';
import { useTask } from './useTask';
import { useVehicle } from './useVehicle';

export const HERE = { isHere: true, label: 'Current location' };

function nextHour(now) {
  const time = (Math.floor(now / HOUR_MS) + 1) * HOUR_MS;
  return { date: londonDate(time), time: londonClock(time) };
}

export const useTripPlanning = onDone => useTask(planTrip, { onDone });

/** The Plan form. Its values stay through a failure and after a plan. */
export function usePlanForm({ onPlanned, prefill }) {
  const now = useMinute();
  const { canLocate } = useDeviceAccess();
  const { chosen } = useGarage();
  const { run, isBusy, fault, reset: clearFault } = useTripPlanning(onPlanned);
  const form = useRuledForm(
    planFormRules(now),
    {
      origin: null,
      destination: null,
      vehicleId: null,
      isLater: false,
      ...nextHour(now),
    },
    fault,
  );
  const { getValues, setValue, reset } = form;
  const values = form.watch();
  const vehicle = useVehicle(values.vehicleId) ?? chosen;

  useEffect(() => {
    if (canLocate && !getValues('origin')) setValue('origin', HERE);
  }, [canLocate, getValues, setValue]);

  useEffect(() => {
    if (prefill) reset({ ...getValues(), ...prefill, isLater: false });
  }, [prefill, getValues, reset]);

  function change(changes) {
    clearFault();
    reset({ ...getValues(), ...changes });
  }

  const hasPassed = londonTime(values.date, values.time) < now;
  return {
    values,
    vehicle,
    errors: form.formState.errors,
    isBusy,
    fault: fault?.fields ? null : fault,
    change,
    setIsLater: isLater => change({ isLater, ...(hasPassed && nextHour(now)) }),
    submit: form.handleSubmit(({ origin, destination, isLater, date, time }) =>
      run({
        origin,
        destination,
        departAt: isLater ? londonTime(date, time) : null,
        vehicleId: vehicle?.id ?? null,
      }),
    ),
  };
}
