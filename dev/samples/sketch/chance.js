/**
 * A number from 0 up to 1 that depends only on the place, so a sketch comes out
 * the same in whatever order it is drawn. Each `draw` gives a different one.
 */
export function chanceAt([x, y], draw = 0) {
  const scrambled = Math.sin(x * 127.1 + y * 311.7 + draw * 74.7) * 43758.5453;
  return scrambled - Math.floor(scrambled);
}

/** The same, from -1 up to 1. */
export const swingAt = (point, draw) => chanceAt(point, draw) * 2 - 1;
