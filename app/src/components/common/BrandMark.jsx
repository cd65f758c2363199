import Svg, { Path, Rect } from 'react-native-svg';
import { MARK_STROKES } from '../../config/mark';
import { brand } from '../../config/palettes';

/** The app's mark on its navy tile, or `bare` for a ground that is navy. */
export default function BrandMark({ size = 72, bare }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {!bare && <Rect width={100} height={100} rx={24} fill={brand.navy} />}
      {MARK_STROKES.map(stroke => (
        <Path
          key={stroke.d}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
          {...stroke}
        />
      ))}
    </Svg>
  );
}
