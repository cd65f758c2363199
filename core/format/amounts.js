import { METRES_PER_MILE } from '../geometry/units.js';

export const formatCount = count =>
  String(Math.round(count)).replace(/\B(?=(\d{3})+$)/g, ',');

export const countOf = (count, one, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** £18, £12.50, £1,000 */
export function formatPence(pence) {
  const pounds = `£${formatCount(Math.floor(pence / 100))}`;
  const rest = pence % 100;
  return rest ? `${pounds}.${String(rest).padStart(2, '0')}` : pounds;
}

const roughly = amount =>
  amount < 10 ? String(Number(amount.toFixed(1))) : formatCount(amount);

/** 450 m, 1.2 km */
export function formatMetres(metres) {
  const tens = Math.round(metres / 10) * 10;
  return tens < 1000 ? `${tens} m` : `${roughly(metres / 1000)} km`;
}

/** 4.2 miles, 403 miles */
export function formatMiles(metres) {
  const miles = roughly(metres / METRES_PER_MILE);
  return `${miles} ${miles === '1' ? 'mile' : 'miles'}`;
}

/** 25 min, 2 h, 1 h 5 min */
export function formatDuration(seconds) {
  const minutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(minutes / 60);
  return [hours && `${hours} h`, minutes % 60 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
}
