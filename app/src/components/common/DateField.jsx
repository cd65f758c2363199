import { useState } from 'react';
import { formatDate } from '@zoneahead/core/format/dates';
import { londonClock, londonDate } from '@zoneahead/core/time/london';
import { useClock, useDevice } from '../../hooks/useDevice';
import PickerField from './PickerField';

const MODES = {
  date: { icon: 'calendar', format: formatDate, present: londonDate },
  time: { icon: 'clock-outline', format: String, present: londonClock },
};

/** A date ("YYYY-MM-DD") or time ("HH:mm"), from the device's own picker. */
export default function DateField({
  mode = 'date',
  value,
  min,
  max,
  format = MODES[mode].format,
  onChange,
  ...field
}) {
  const { DatePicker } = useDevice();
  const clock = useClock();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <PickerField
        icon={MODES[mode].icon}
        text={value && format(value)}
        emptyText={`Choose a ${mode}`}
        onPress={() => setIsPicking(true)}
        {...field}
      />
      {isPicking && (
        <DatePicker
          mode={mode}
          title={field.label}
          value={value ?? MODES[mode].present(clock.now())}
          min={min}
          max={max}
          onCancel={() => setIsPicking(false)}
          onPick={picked => {
            setIsPicking(false);
            onChange(picked);
          }}
        />
      )}
    </>
  );
}
