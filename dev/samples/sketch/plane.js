import Flatbush from 'flatbush';

export const legsOf = points =>
  points.slice(1).map((end, i) => [points[i], end]);

export const between = (a, b, share) => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

/** `[west, south, east, north]` */
export const boxOf = points =>
  points.reduce(
    ([west, south, east, north], [x, y]) => [
      Math.min(west, x),
      Math.min(south, y),
      Math.max(east, x),
      Math.max(north, y),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );

/** Finds `items` by position; `pointsOf` gives the points that bound one. */
export function indexByPlace(items, pointsOf) {
  const index = new Flatbush(items.length);
  for (const item of items) index.add(...boxOf(pointsOf(item)));
  index.finish();
  return {
    within: box => index.search(...box).map(i => items[i]),
    nearest: ([x, y], isWanted) =>
      items[index.neighbors(x, y, 1, Infinity, i => isWanted(items[i]))[0]],
  };
}

// Enough for a leg that ends on another to count as meeting it.
const SLACK = 1e-7;

/** How far along the first leg, from 0 to 1, the second meets it; or null. */
export function meetingShare([[ax, ay], [bx, by]], [[cx, cy], [dx, dy]]) {
  const turn = (bx - ax) * (dy - cy) - (by - ay) * (dx - cx);
  const shares = [
    ((cx - ax) * (dy - cy) - (cy - ay) * (dx - cx)) / turn,
    ((cx - ax) * (by - ay) - (cy - ay) * (bx - ax)) / turn,
  ];
  const isOnLeg = share => share >= -SLACK && share <= 1 + SLACK;
  return shares.every(isOnLeg) ? shares[0] : null;
}
