// Sample forecourts in the shapes of Fuel Finder's two lists.
import { WEEKDAYS } from '../../../server/src/fuel/cleaning/hours.js';

export function stationReply(forecourt) {
  const { id, brand, street, town, postcode = '', lat, lng, hours } = forecourt;
  const [open, close] = hours ?? ['00:00', '23:59'];
  const day = { open: `${open}:00`, close: `${close}:00`, is_24_hours: !hours };
  return {
    node_id: id,
    trading_name: `${brand} ${town}`.toUpperCase(),
    brand_name: brand.toUpperCase(),
    temporary_closure: forecourt.isClosed ?? false,
    permanent_closure: null,
    is_motorway_service_station: false,
    location: {
      address_line_1: street.toUpperCase(),
      address_line_2: null,
      city: town,
      postcode,
      latitude: lat,
      longitude: lng,
    },
    opening_times: {
      usual_days: Object.fromEntries(WEEKDAYS.map(name => [name, day])),
    },
  };
}

export function pricesReply({ id, pence, ageMs }, now) {
  const time = new Date(now - ageMs).toISOString();
  return {
    node_id: id,
    fuel_prices: Object.entries(pence).map(([code, price]) => ({
      fuel_type: code,
      price,
      price_last_updated: time,
      price_change_effective_timestamp: time,
    })),
  };
}
