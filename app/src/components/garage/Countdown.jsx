import { View } from 'react-native';
import { formatCount } from '@zoneahead/core/format/amounts';
import { formatDate } from '@zoneahead/core/format/dates';
import { DEADLINE_NAMES } from '@zoneahead/core/vehicles/reminderWording';
import { radius, space } from '../../config/tokens';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import Words from '../common/Words';
import { LEVEL_LOOKS } from './vehicleLooks';

const FULL_GAUGE_DAYS = 365;

function wordsFor({ basis, dueDate, daysLeft }) {
  if (basis === 'historic')
    return { figure: 'Exempt', note: 'Over 40 years old' };
  if (!dueDate) return { figure: 'No date', note: 'Add it for reminders' };
  const date = formatDate(dueDate);
  if (daysLeft < 0) return { figure: 'Expired', note: `on ${date}` };
  const note = `${basis === 'first' ? 'due' : 'until'} ${date}`;
  if (daysLeft === 0) return { figure: 'Last day', note };
  const unit = daysLeft === 1 ? ' day left' : ' days left';
  return { figure: formatCount(daysLeft), unit, note };
}

/** One deadline: the days left, a gauge of the year that remains, and the date. */
export default function Countdown({ deadline, style }) {
  const styles = useSheet();
  const palette = usePalette();
  const { kind, basis, level, daysLeft } = deadline;
  const { ink } = palette[LEVEL_LOOKS[level]?.tone ?? 'neutral'];
  const { figure, unit, note } = wordsFor(deadline);
  const width = `${Math.min(100, (100 * daysLeft) / FULL_GAUGE_DAYS)}%`;
  return (
    <View style={style}>
      <Words muted kind="label">
        {basis === 'first' ? 'First MOT' : DEADLINE_NAMES[kind]}
      </Words>
      <Words kind="statistic" color={ink}>
        {figure}
        <Words kind="label" color={ink}>
          {unit}
        </Words>
      </Words>
      <View style={styles.gauge}>
        {daysLeft > 0 && (
          <View style={[styles.remaining, { width, backgroundColor: ink }]} />
        )}
      </View>
      <Words muted kind="caption">
        {note}
      </Words>
    </View>
  );
}

const useSheet = themedSheet(palette => ({
  gauge: {
    height: 6,
    marginTop: space.xs,
    marginBottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.page,
  },
  remaining: { height: 6, minWidth: 6, borderRadius: radius.round },
}));
