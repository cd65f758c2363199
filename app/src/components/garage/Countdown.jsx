import { StyleSheet, View } from 'react-native';
import { formatCount } from '@zoneahead/core/format/amounts';
import { formatDate } from '@zoneahead/core/format/dates';
import { DEADLINE_NAMES } from '@zoneahead/core/vehicles/reminderWording';
import { radius, space } from '../../config/tokens';
import { usePalette } from '../../hooks/usePalette';
import Words from '../common/Words';
import { LEVEL_LOOKS } from './vehicleLooks';

const FULL_GAUGE_DAYS = 365;
const ONE_SIXTH_OPAQUE = '2A';

function wordsFor({ basis, dueDate, daysLeft }) {
  if (basis === 'historic')
    return { figure: 'Exempt', note: 'Over 40 years old' };
  if (!dueDate) return { figure: 'No date', note: 'Add it for reminders' };
  const date = formatDate(dueDate);
  if (daysLeft < 0) return { figure: 'Expired', date, note: `on ${date}` };
  const note = `${basis === 'first' ? 'due' : 'until'} ${date}`;
  if (daysLeft === 0) return { figure: 'Last day', date, note };
  const unit = daysLeft === 1 ? ' day left' : ' days left';
  return { figure: formatCount(daysLeft), unit, date, note };
}

function Gauge({ daysLeft, ink, style }) {
  const width = `${Math.min(100, (100 * daysLeft) / FULL_GAUGE_DAYS)}%`;
  return (
    <View
      style={[styles.bar, { backgroundColor: ink + ONE_SIXTH_OPAQUE }, style]}
    >
      {daysLeft > 0 && (
        <View style={[styles.bar, { width, backgroundColor: ink }]} />
      )}
    </View>
  );
}

/** One deadline: the days left, a gauge of the year that remains, and the date. */
export default function Countdown({ deadline, isDense, style }) {
  const { kind, basis, level, daysLeft } = deadline;
  const { ink } = usePalette()[LEVEL_LOOKS[level]?.tone ?? 'neutral'];
  const { figure, unit, date, note } = wordsFor(deadline);
  return (
    <View style={[isDense && styles.dense, style]}>
      <View style={isDense && styles.oneLine}>
        <Words muted kind="label">
          {basis === 'first' ? 'First MOT' : DEADLINE_NAMES[kind]}
        </Words>
        <Words kind={isDense ? 'title' : 'statistic'} color={ink}>
          {figure}
          <Words kind="label" color={ink}>
            {unit}
          </Words>
        </Words>
      </View>
      <View style={isDense ? styles.denseFoot : styles.foot}>
        {date && (
          <Gauge daysLeft={daysLeft} ink={ink} style={isDense && styles.fill} />
        )}
        <Words muted kind="caption">
          {(isDense && date) || note}
        </Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dense: { justifyContent: 'flex-end' },
  oneLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs + 2,
  },
  foot: { gap: space.sm, marginTop: space.xs },
  denseFoot: {
    flexDirection: 'row-reverse',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.sm,
  },
  bar: { height: 6, minWidth: 6, borderRadius: radius.round },
  fill: { flex: 1 },
});
