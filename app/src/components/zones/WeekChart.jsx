import { useWindowDimensions, View } from 'react-native';
import { formatDay } from '@zoneahead/core/format/dates';
import { zoneless } from '@zoneahead/core/time/calendar';
import { londonClock } from '@zoneahead/core/time/london';
import { shareOfDay, weekAhead } from '@zoneahead/core/zones/weekAhead';
import { radius } from '../../config/tokens';
import { themedSheet } from '../../hooks/usePalette';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';

const AXIS_HOURS = [0, 6, 12, 18, 24];
const DAY_WIDTH = 44;
const HOURS_WIDTH = 88;
const TICK_WIDTH = 20;
// Beyond this, the bars would have no room between their labels.
const LARGEST_TEXT_SCALE = 1.3;

const percent = share => `${share * 100}%`;

function useColumnWidths() {
  const scale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);
  return [DAY_WIDTH, HOURS_WIDTH].map(width => ({ width: width * scale }));
}

function DayBar({ day: { date, hours, spans, isHoliday }, color, nowShare }) {
  const styles = useSheet();
  const [dayColumn, hoursColumn] = useColumnWidths();
  const isToday = nowShare !== null;
  const text = {
    kind: 'detail',
    muted: !isToday,
    maxFontSizeMultiplier: LARGEST_TEXT_SCALE,
  };
  return (
    <Row
      accessible
      role="img"
      aria-label={`${isToday ? 'Today' : formatDay(date)}${isHoliday ? ', bank holiday' : ''}: ${hours}`}
      gap="sm"
    >
      <Words {...text} style={[dayColumn, isToday && styles.today]}>
        {isToday ? 'Today' : zoneless(date).format('ddd')}
      </Words>
      <View style={styles.track}>
        {spans.map(({ from, to }, place) => (
          <View
            key={place}
            style={[
              styles.span,
              {
                left: percent(from),
                width: percent(to - from),
                backgroundColor: color,
              },
            ]}
          />
        ))}
        {isToday && <View style={[styles.now, { left: percent(nowShare) }]} />}
      </View>
      <Words
        {...text}
        style={[hoursColumn, styles.hours, isToday && styles.today]}
      >
        {isHoliday ? `${hours}\nBank holiday` : hours}
      </Words>
    </Row>
  );
}

function HourAxis() {
  const styles = useSheet();
  const [dayColumn, hoursColumn] = useColumnWidths();
  return (
    <Row aria-hidden gap="sm">
      <View style={dayColumn} />
      <Row fill spread gap={null} style={styles.axis}>
        {AXIS_HOURS.map(hour => (
          <Words
            key={hour}
            muted
            centred
            kind="caption"
            allowFontScaling={false}
            style={styles.tick}
          >
            {hour}
          </Words>
        ))}
      </Row>
      <View style={hoursColumn} />
    </Row>
  );
}

const isAllDay = ({ spans }) => spans.some(({ from, to }) => to - from === 1);

/**
 * The next seven days' hours as bars of `color`, with a needle at `now`. One
 * bar serves a week with no break in it.
 */
export default function WeekChart({ zone, now, color }) {
  const week = weekAhead(zone, now);
  const days = week.every(isAllDay) ? week.slice(0, 1) : week;
  return (
    <Column gap="sm">
      {days.map((day, daysAway) => (
        <DayBar
          key={day.date}
          day={day}
          color={color}
          nowShare={daysAway === 0 ? shareOfDay(londonClock(now)) : null}
        />
      ))}
      <HourAxis />
    </Column>
  );
}

const useSheet = themedSheet(palette => ({
  track: {
    flex: 1,
    height: 12,
    borderRadius: radius.round,
    backgroundColor: palette.page,
  },
  span: { position: 'absolute', height: '100%', borderRadius: radius.round },
  now: {
    position: 'absolute',
    top: -6,
    bottom: -6,
    width: 7,
    marginLeft: -3.5,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: palette.card,
    backgroundColor: palette.text,
  },
  today: { fontWeight: '700' },
  hours: { textAlign: 'right' },
  axis: { marginHorizontal: -TICK_WIDTH / 2 },
  tick: { width: TICK_WIDTH },
}));
