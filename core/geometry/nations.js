// The border runs from the Solway Firth, through Gretna, to Berwick.
const scottishBorderLat = lng =>
  Math.min(55.81, Math.max(54.6, 54.99 + (lng + 3.06) * 0.7));

/** Good to about 15 km near a border, which serves holidays and MOT schemes. */
export function roughNationAt({ lat, lng }) {
  if (lng < -5.4 && lat > 54 && lat < (lng < -6 ? 55.35 : 55.25)) {
    return 'Northern Ireland';
  }
  return lat > scottishBorderLat(lng) ? 'Scotland' : 'England and Wales';
}
