import { gpx } from '@tmcw/togeojson';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { trackAtSpeed } from '../../phone/tracks.js';

const UNTIMED_MPH = 30;

function pointsOf({ geometry, properties }) {
  if (!geometry?.type.endsWith('LineString')) return [];
  const times = properties.coordinateProperties?.times?.flat() ?? [];
  const { type, coordinates } = geometry;
  return (type === 'LineString' ? coordinates : coordinates.flat()).map(
    ([lng, lat], position) => ({ lat, lng, at: Date.parse(times[position]) }),
  );
}

/** The track in a GPX file, at its own pace where every point has a time. */
export async function readGpx(file) {
  const xml = new DOMParser().parseFromString(await file.text(), 'text/xml');
  const points = gpx(xml).features.flatMap(pointsOf);
  if (points.length < 2)
    throw new Error(`${file.name} holds no GPX track or route.`);
  const isTimed = points.every(({ at }, i) => at >= (points[i - 1]?.at ?? 0));
  return isTimed
    ? points.map(({ at, ...place }) => ({
        ...place,
        atS: (at - points[0].at) / SECOND_MS,
      }))
    : trackAtSpeed(points, UNTIMED_MPH);
}
