import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { brand } from '../../config/palettes';
import { space } from '../../config/tokens';
import Pill from '../common/Pill';
import ZoneRoundel from '../common/ZoneRoundel';
import CarPuck from '../map/CarPuck';

// Drawn about its centre line and wider than any screen; the hero crops it.
const WIDTH = 1400;
const HEIGHT = 140;
const ROAD = 'M-700 96H-70C0 96 10 66 80 66H700';
const ZONE = { cx: 168, cy: 132 };
const ROUNDELS = [
  { type: 'CCZ', x: 76, y: 66, size: 54 },
  { type: 'ULEZ', x: 130, y: 34, size: 44 },
  { type: 'CAZ', x: 128, y: 102, size: 42 },
];

const centredOn = (x, y, size) => ({
  position: 'absolute',
  left: WIDTH / 2 + x - size / 2,
  top: y - size / 2,
});

/** A car warned on its way to a zone, for the foot of a NavyHero. */
export default function RoadToZone() {
  return (
    <View aria-hidden style={styles.scene}>
      <Svg
        width={WIDTH}
        height={HEIGHT}
        viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${HEIGHT}`}
      >
        <Circle {...ZONE} r={130} fill={brand.white} fillOpacity={0.06} />
        <Circle
          {...ZONE}
          r={113}
          fill={brand.blue}
          stroke={brand.amber}
          strokeWidth={3}
        />
        <Path
          d={ROAD}
          fill="none"
          stroke={brand.white}
          strokeOpacity={0.16}
          strokeWidth={28}
        />
        <Path
          d={ROAD}
          fill="none"
          stroke={brand.white}
          strokeOpacity={0.7}
          strokeWidth={2}
          strokeDasharray="9 11"
          strokeLinecap="round"
        />
      </Svg>
      {ROUNDELS.map(({ type, x, y, size }) => (
        <View key={type} style={centredOn(x, y, size)}>
          <ZoneRoundel type={type} size={size} />
        </View>
      ))}
      <View style={[centredOn(-96, 96, 56), styles.eastbound]}>
        <CarPuck hasHeading />
      </View>
      <Pill
        solid
        tone="caution"
        icon="volume-high"
        label="Zone in 500 m"
        style={styles.warning}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignSelf: 'center',
    width: WIDTH,
    height: HEIGHT,
    marginBottom: -space.xxl,
  },
  eastbound: { transform: [{ rotate: '90deg' }] },
  warning: { position: 'absolute', left: WIDTH / 2 - 140, bottom: 78 },
});
