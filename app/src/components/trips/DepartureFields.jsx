import { StyleSheet } from 'react-native';
import { formatDayFrom } from '@zoneahead/core/format/dates';
import { capitalise } from '@zoneahead/core/format/words';
import { addYears } from '@zoneahead/core/time/calendar';
import { londonDate } from '@zoneahead/core/time/london';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useMinute } from '../../hooks/useMinute';
import Choices from '../common/Choices';
import DateField from '../common/DateField';
import Row from '../layout/Row';

const TIMINGS = [
  { value: false, label: 'Leave now', icon: 'clock-fast' },
  { value: true, label: 'Leave later', icon: 'calendar-clock' },
];

export default function DepartureFields({ form }) {
  const { values, errors, change, setIsLater } = form;
  const now = useMinute();
  const ownLine = useIsCramped() && styles.ownLine;
  const today = londonDate(now);
  return (
    <>
      <Choices
        joined
        label="When you leave"
        options={TIMINGS}
        value={values.isLater}
        onChange={setIsLater}
      />
      {values.isLater && (
        <Row wrap style={styles.pair}>
          <DateField
            label="Date"
            value={values.date}
            min={today}
            max={addYears(today, 1)}
            format={date => capitalise(formatDayFrom(date, now))}
            style={[styles.date, ownLine]}
            onChange={date => change({ date })}
          />
          <DateField
            mode="time"
            label="UK time"
            value={values.time}
            error={errors.time?.message}
            style={[styles.time, ownLine]}
            onChange={time => change({ time })}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 150 },
  time: { flexGrow: 1, flexBasis: 115 },
  ownLine: { flexBasis: '100%' },
});
