import { brand } from './palettes.js';

/** A road arrow meeting a ring, as round-capped strokes in a 100 unit square. */
export const MARK_STROKES = [
  { d: 'M35.5 62.4A25 25 0 1 1 64.5 62.4', stroke: brand.lime, strokeWidth: 8 },
  {
    d: 'M50 83V37M39.5 47L50 35.5L60.5 47',
    stroke: brand.white,
    strokeWidth: 8,
  },
];
