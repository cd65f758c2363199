export const METRES_PER_MILE = 1609.344;

/** How wide a map draws the world at zoom 0. Each zoom doubles it. */
export const WORLD_DP = 256;
