// A track is `[{ lat, lng, atS }]`, with seconds counted from its start.
import {
  bearingBetween,
  metresBetween,
  pointAlong,
} from '@zoneahead/core/geometry/distance';

const MPS_PER_MPH = 0.44704;

export function trackAtSpeed(points, mph) {
  let atS = 0;
  return points.map((point, position) => {
    atS +=
      metresBetween(points[position - 1] ?? point, point) / (mph * MPS_PER_MPH);
    return { ...point, atS };
  });
}

/** What a receiver would report along a track, once a second. */
export function* playTrack(track) {
  let second = 0;
  for (let leg = 1; leg < track.length; leg += 1) {
    const [from, to] = [track[leg - 1], track[leg]];
    const seconds = to.atS - from.atS;
    const speedMps = metresBetween(from, to) / seconds;
    const headingDeg = speedMps > 0 ? bearingBetween(from, to) : null;
    for (; second < to.atS; second += 1) {
      const place = pointAlong(from, to, (second - from.atS) / seconds);
      yield { ...place, speedMps, headingDeg };
    }
  }
}
