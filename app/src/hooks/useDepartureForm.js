import { useCallback } from 'react';
import {
  londonClock,
  londonDate,
  londonTime,
} from '@zoneahead/core/time/london';
import { HOUR_MS, MINUTE_MS } from '@zoneahead/core/time/units';
import { useMinute } from './useMinute';
import { useRuledForm } from './useRuledForm';

const fieldsFor = at => ({ date: londonDate(at), time: londonClock(at) });

const nextHour = now => (Math.floor(now / HOUR_MS) + 1) * HOUR_MS;

/**
 * A form with DepartureFields among `others`, checked by `rulesAt(now)`.
 * `onSubmit` is given its values and `departAt`, which is null for now.
 */
export function useDepartureForm({
  rulesAt,
  departAt,
  others,
  fault,
  onSubmit,
}) {
  const now = useMinute();
  const isAhead = departAt >= now + MINUTE_MS;
  const form = useRuledForm(
    rulesAt(now),
    {
      ...others,
      isLater: isAhead,
      ...fieldsFor(isAhead ? departAt : nextHour(now)),
    },
    fault,
  );
  const { getValues, reset } = form;
  const values = form.watch();
  const change = useCallback(
    changes => reset({ ...getValues(), ...changes }),
    [getValues, reset],
  );
  const typedAt = londonTime(values.date, values.time);
  const chosenAt = values.isLater ? typedAt : null;
  return {
    values,
    getValues,
    departAt: chosenAt,
    errors: form.formState.errors,
    change,
    setIsLater: isLater =>
      change({ isLater, ...(typedAt < now && fieldsFor(nextHour(now))) }),
    submit: form.handleSubmit(checked =>
      onSubmit({ ...checked, departAt: chosenAt }),
    ),
  };
}
