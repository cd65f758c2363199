import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { brand } from '../../config/palettes';
import { usePalette } from '../../hooks/usePalette';

/** The back of a car, with a plus on its empty number plate. */
export default function CarDrawing() {
  const { info, line, page, text } = usePalette();
  return (
    <Svg aria-hidden width={220} height={140} viewBox="0 0 220 140">
      <Path d="M22 130a90 90 0 1 1 176 0z" fill={info.soft} />
      <Circle cx={176} cy={42} r={15} fill={brand.lime} />
      <Path
        d="M169 42l5 5 9-10"
        fill="none"
        stroke={brand.navy}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Ellipse cx={110} cy={131} rx={104} ry={5} fill={line} />
      <Rect x={56} y={108} width={22} height={24} rx={6} fill={text} />
      <Rect x={142} y={108} width={22} height={24} rx={6} fill={text} />
      <Rect x={44} y={67} width={132} height={9} rx={4.5} fill={info.solid} />
      <Path
        d="M84 42h52c7 0 11 3 14 9l11 25c6 3 9 8 9 15v19c0 6-4 10-10 10H60c-6 0-10-4-10-10V91c0-7 3-12 9-15l11-25c3-6 7-9 14-9z"
        fill={info.solid}
      />
      <Path d="M85 50h50c4 0 6 2 8 5l7 17H70l7-17c2-3 4-5 8-5z" fill={page} />
      <Rect x={56} y={84} width={22} height={9} rx={4.5} fill={brand.amber} />
      <Rect x={142} y={84} width={22} height={9} rx={4.5} fill={brand.amber} />
      <Rect x={85} y={93} width={50} height={18} rx={4} fill={brand.plate} />
      <Path
        d="M105 102h10m-5-5v10"
        stroke={brand.onPlate}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
