import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { ISO_DATE } from '@zoneahead/core/time/calendar';
import Prompt from '../src/components/common/Prompt';
import { usePalette } from '../src/hooks/usePalette';

// Values have no time zone, so they go in and come out in the phone's own.
// Noon, and a day in January, keep them clear of any clock change.
const MODES = {
  date: {
    pattern: ISO_DATE,
    toDate: (date, clock = '12:00') => dayjs(`${date}T${clock}`).toDate(),
  },
  time: {
    pattern: 'HH:mm',
    toDate: clock => dayjs(`2025-01-15T${clock}`).toDate(),
  },
};

const toText = (mode, date) => dayjs(date).format(MODES[mode].pattern);

function toPickerProps({ mode, value, min, max }) {
  const { toDate } = MODES[mode];
  return {
    mode,
    value: toDate(value),
    minimumDate: min ? toDate(min, '00:00') : undefined,
    maximumDate: max ? toDate(max, '23:59') : undefined,
  };
}

function AndroidDialog(props) {
  // The library's component would reset the open dialog on every render.
  const latest = useRef();
  latest.current = props;
  useEffect(() => {
    const { mode } = latest.current;
    const cancel = () => latest.current.onCancel();
    DateTimePickerAndroid.open({
      ...toPickerProps(latest.current),
      is24Hour: true,
      onValueChange: (event, date) => latest.current.onPick(toText(mode, date)),
      onDismiss: cancel,
      onError: cancel,
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, []);
  return null;
}

function IosWheels({ mode, title, value, min, max, onPick, onCancel }) {
  const { isNight } = usePalette();
  // The wheels move a value into range without saying so.
  const [picked, setPicked] = useState(() => {
    if (min && value < min) return min;
    return max && value > max ? max : value;
  });
  return (
    <Prompt
      title={title}
      confirmLabel="Done"
      onConfirm={() => onPick(picked)}
      onCancel={onCancel}
    >
      <DateTimePicker
        {...toPickerProps({ mode, value: picked, min, max })}
        display="spinner"
        locale="en-GB"
        themeVariant={isNight ? 'dark' : 'light'}
        style={styles.wheels}
        onValueChange={(event, date) => setPicked(toText(mode, date))}
      />
    </Prompt>
  );
}

export default Platform.OS === 'android' ? AndroidDialog : IosWheels;

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
