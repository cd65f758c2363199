import Svg, { Circle, Path } from 'react-native-svg';
import { brand } from '../../config/palettes';

/** The driver on the map: an arrow pointing up, or a dot with no heading. */
export default function CarPuck({ hasHeading }) {
  return (
    <Svg width={56} height={56} viewBox="-28 -28 56 56">
      <Circle r={28} fill={brand.blue} fillOpacity={0.22} />
      <Circle
        r={hasHeading ? 16 : 10}
        fill={brand.blue}
        stroke={brand.white}
        strokeWidth={3}
      />
      {hasHeading && <Path d="M0 -10L7.5 8L0 4L-7.5 8Z" fill={brand.white} />}
    </Svg>
  );
}
