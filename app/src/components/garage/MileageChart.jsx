import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { countOf, formatCount } from '@zoneahead/core/format/amounts';
import { formatLondon } from '@zoneahead/core/time/london';
import { milesPerYear } from '@zoneahead/core/vehicles/mileage';
import { usePalette } from '../../hooks/usePalette';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Row from '../layout/Row';

const HEIGHT = 104;
const INSET = 6;

function plot(readings, width) {
  const start = readings[0].time;
  const span = readings[readings.length - 1].time - start || 1;
  const most = Math.max(1, ...readings.map(({ miles }) => miles));
  return readings.map(({ time, miles }) => [
    INSET + ((time - start) / span) * (width - 2 * INSET),
    HEIGHT - INSET - (miles / most) * (HEIGHT - 2 * INSET),
  ]);
}

const yearOf = ({ time }) => formatLondon(time, 'YYYY');
const spoken = reading => `${formatCount(reading.miles)} in ${yearOf(reading)}`;

/** Two or more odometer readings, on a scale that starts at zero. */
export default function MileageChart({ readings }) {
  const { info, card } = usePalette();
  const [width, setWidth] = useState(0);
  const latest = readings[readings.length - 1];
  const yearly = milesPerYear(readings);
  const points = plot(readings, width);
  const line = `M${points.join('L')}`;
  return (
    <Panel>
      <View>
        <Words kind="statistic">{countOf(latest.miles, 'mile')}</Words>
        <Words muted kind="detail">
          At its last pass
          {yearly ? ` · about ${formatCount(yearly)} a year` : ''}
        </Words>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Mileage: ${readings.map(spoken).join(', ')}`}
        style={{ height: HEIGHT }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT}>
          <Path
            d={`${line}V${HEIGHT}H${INSET}z`}
            fill={info.ink}
            opacity={0.12}
          />
          <Path d={line} fill="none" stroke={info.ink} strokeWidth={2.5} />
          {points.map(([cx, cy], n) => (
            <Circle
              key={n}
              cx={cx}
              cy={cy}
              r={3.5}
              fill={card}
              stroke={info.ink}
              strokeWidth={2}
            />
          ))}
        </Svg>
      </View>
      <Row spread aria-hidden>
        <Words muted kind="caption">
          {spoken(readings[0])}
        </Words>
        <Words muted kind="caption">
          {yearOf(latest)}
        </Words>
      </Row>
    </Panel>
  );
}
