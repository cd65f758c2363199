import Svg, { Circle, Path } from 'react-native-svg';
import { brand } from '../../config/palettes';

/** A map pin, whose tip is at its bottom edge. */
export default function PlacePin() {
  return (
    <Svg aria-hidden width={28} height={36} viewBox="0 0 28 36">
      <Path
        d="M14 34.5C9 28 2 21.5 2 14a12 12 0 0 1 24 0c0 7.5-7 14-12 20.5Z"
        fill={brand.navy}
        stroke={brand.white}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={14} cy={14} r={5} fill={brand.lime} />
    </Svg>
  );
}
