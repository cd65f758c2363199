// Rings here are open: the first corner is not repeated.
import { between } from './plane.js';

export const middleOf = ring =>
  [0, 1].map(
    axis => ring.reduce((sum, point) => sum + point[axis], 0) / ring.length,
  );

const sidesOf = ring =>
  ring.map((corner, i) => [corner, ring[(i + 1) % ring.length]]);

/** The angle that most of a ring's sides run along or square to. */
export function grainOf(ring) {
  let [x, y] = [0, 0];
  for (const [[ax, ay], [bx, by]] of sidesOf(ring)) {
    const length = Math.hypot(bx - ax, by - ay);
    const angle = 4 * Math.atan2(by - ay, bx - ax);
    x += length * Math.cos(angle);
    y += length * Math.sin(angle);
  }
  return Math.atan2(y, x) / 4;
}

/** How far each corner lies in the direction `angle`, and the range of that. */
export function extentAlong(ring, angle) {
  const reaches = ring.map(
    ([x, y]) => x * Math.cos(angle) + y * Math.sin(angle),
  );
  const start = Math.min(...reaches);
  return { angle, reaches, start, length: Math.max(...reaches) - start };
}

/** Cuts a ring in two, square to `angle` and `share` of the way along it. */
export function cutAcross(ring, angle, share) {
  const { reaches, start, length } = extentAlong(ring, angle);
  const gaps = reaches.map(reach => reach - start - length * share);
  const crossings = sidesOf(ring)
    .flatMap((side, i) => {
      const [from, to] = [gaps[i], gaps[(i + 1) % ring.length]];
      if (from < 0 === to < 0) return [];
      const point = between(...side, from / (from - to));
      const across = point[1] * Math.cos(angle) - point[0] * Math.sin(angle);
      return { next: i + 1, point, across };
    })
    .sort((a, b) => a.across - b.across);
  // A hollow shape is crossed more than once; the widest crossing is taken.
  const width = ([from, to]) => to.across - from.across;
  const [widest] = crossings
    .flatMap((crossing, i) => (i % 2 ? [[crossings[i - 1], crossing]] : []))
    .sort((a, b) => width(b) - width(a));
  const [a, b] = widest.sort((one, other) => one.next - other.next);
  return {
    cut: [a.point, b.point],
    halves: [
      [a.point, ...ring.slice(a.next, b.next), b.point],
      [b.point, ...ring.slice(b.next), ...ring.slice(0, a.next), a.point],
    ],
  };
}
