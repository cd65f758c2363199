// Sketches are written one feature a line, with fields split by `|` and
// points as `lat,lng`. In code a point is [lng, lat], as in GeoJSON.

export const readRows = text =>
  text
    .split('\n')
    .filter(line => line.trim())
    .map(line => line.split('|').map(field => field.trim()));

export const readPoints = text =>
  text
    .trim()
    .split(/\s+/)
    .map(pair => pair.split(',').map(Number).reverse());

/** Reads lines of `kind and features | ref | name | points`. */
export const readRoads = text =>
  readRows(text).map(([description, ref, name, points]) => {
    const [kind, ...features] = description.split(' ');
    return { kind, features, ref, name, points: readPoints(points) };
  });
