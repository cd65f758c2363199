import CheapRuler from 'cheap-ruler';

export const rulerAt = ([, lat]) => new CheapRuler(lat, 'meters');

export const metresApart = (a, b) => rulerAt(a).distance(a, b);

/** To about a metre. */
export const rounded = point =>
  point.map(degrees => Math.round(degrees * 1e5) / 1e5);

/** The bearing that halves the bend at `point`. */
function bearingThrough(before, point, after) {
  const ruler = rulerAt(point);
  const arriving = ruler.bearing(before ?? point, before ? point : after);
  const leaving = after ? ruler.bearing(point, after) : arriving;
  const bend = ((leaving - arriving + 540) % 360) - 180;
  return { bearing: arriving + bend / 2, bend };
}

const bezierAt = ([a, b, c, d], t) =>
  [0, 1].map(
    axis =>
      (1 - t) ** 3 * a[axis] +
      3 * (1 - t) ** 2 * t * b[axis] +
      3 * (1 - t) * t ** 2 * c[axis] +
      t ** 3 * d[axis],
  );

/** A gentle curve that still passes through every one of `points`. */
export function curveThrough(points, stepsPerLeg = 4) {
  const bearings = points.map(
    (point, i) => bearingThrough(points[i - 1], point, points[i + 1]).bearing,
  );
  const legs = points.slice(1).flatMap((end, i) => {
    const start = points[i];
    const ruler = rulerAt(start);
    const reach = ruler.distance(start, end) / 4;
    const handles = [
      start,
      ruler.destination(start, reach, bearings[i]),
      ruler.destination(end, -reach, bearings[i + 1]),
      end,
    ];
    return Array.from({ length: stepsPerLeg }, (_, step) =>
      bezierAt(handles, (step + 1) / stepsPerLeg),
    );
  });
  return [points[0], ...legs].map(rounded);
}

/** A clockwise closed ring moved inwards, or outwards by negative metres. */
export function inset(ring, metres) {
  const corners = ring.slice(0, -1);
  const moved = corners.map((corner, i) => {
    const { bearing, bend } = bearingThrough(
      corners.at(i - 1),
      corner,
      ring[i + 1],
    );
    const mitre = metres / Math.cos((bend * Math.PI) / 360);
    return rounded(rulerAt(corner).destination(corner, mitre, bearing + 90));
  });
  return [...moved, moved[0]];
}
