import { memo, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';
import { distancesAlong } from '@zoneahead/core/geometry/distance';
import { toCoordinate } from './coordinates';

const DASH_DP = 8;
const DASHES_AND_GAPS = 80;

export const Area = memo(function Area(props) {
  const { polygon, fill, stroke, strokeWidth, zIndex } = props;
  const parts = useMemo(
    () =>
      polygon.coordinates.map(rings => {
        const [coordinates, ...holes] = rings.map(ring =>
          ring.map(([lng, lat]) => toCoordinate({ lat, lng })),
        );
        return { coordinates, holes };
      }),
    [polygon],
  );
  return parts.map((part, index) => (
    <Polygon
      key={index}
      {...part}
      fillColor={fill}
      strokeColor={stroke}
      strokeWidth={strokeWidth}
      zIndex={zIndex}
      tappable={false}
    />
  ));
});

// Android measures a dash in pixels, and iOS in metres on the ground.
function dashLength(points) {
  if (Platform.OS === 'android') return DASH_DP * PixelRatio.get();
  const metres = distancesAlong(points).pop() ?? 0;
  return Math.max(1, metres / DASHES_AND_GAPS);
}

export const Line = memo(function Line(props) {
  const { points, color, width, isDashed, zIndex } = props;
  const dash = isDashed ? dashLength(points) : undefined;
  return (
    <Polyline
      coordinates={points.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={width}
      lineCap={isDashed ? 'butt' : 'round'}
      lineDashPattern={dash && [dash, dash]}
      zIndex={zIndex}
      tappable={false}
    />
  );
});
