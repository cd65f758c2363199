const COLUMN_COUNT = 34;

/** One line of an OS Open Names tile. `x` and `y` are National Grid metres. */
export function openNamesRow(place) {
  const { name, englishName, type, x, y, district, town, county } = place;
  const cells = {
    0: `${Math.round(x)}-${Math.round(y)}-${type}`,
    2: name,
    4: englishName,
    5: englishName && 'eng',
    7: type,
    8: x,
    9: y,
    16: district,
    18: town,
    24: county,
  };
  return Array.from({ ...cells, length: COLUMN_COUNT }).join(',');
}
