import { csvRecords } from '../../imports/csv.js';
import { WEEKDAYS } from '../cleaning/hours.js';

const SUFFIX_BY_GRADE = { E10: 'e10', E5: 'e5', B7: 'b7s' };

const REQUIRED = [
  'node_id',
  'location.latitude',
  'location.longitude',
  'fuel_price.e10',
  'fuel_price.b7s',
].map(name => `forecourts.${name}`);

function toForecourt(record) {
  const cell = name => record[`forecourts.${name}`];
  const isSet = name => /^(true|yes|y|1)$/i.test(cell(name));
  // The layout of February 2026 has one time for the row, under another name.
  const rowTime =
    record.forecourt_update_timestamp ?? record.latest_update_timestamp;
  return {
    siteId: cell('node_id'),
    tradingName: cell('trading_name'),
    brandName: cell('brand_name'),
    addressLines: [1, 2].map(line => cell(`location.address_line_${line}`)),
    town: cell('location.city'),
    postcode: cell('location.postcode'),
    lat: cell('location.latitude'),
    lng: cell('location.longitude'),
    isClosed: isSet('temporary_closure') || isSet('permanent_closure'),
    isMotorway: isSet('is_motorway_service_station'),
    days: WEEKDAYS.map(name => `opening_times.usual_days.${name}`).map(day => ({
      open: cell(`${day}.open_time`),
      close: cell(`${day}.close_time`),
      isAllDay: isSet(`${day}.is_24_hours`),
    })),
    offers: Object.entries(SUFFIX_BY_GRADE).map(([grade, suffix]) => ({
      grade,
      price: cell(`fuel_price.${suffix}`),
      pricedAt: cell(`price_submission_timestamp.${suffix}`) || rowTime,
    })),
  };
}

/** The forecourts of a Fuel Finder CSV file, in either of its layouts. */
export async function* csvForecourts(stream) {
  let cutAtLine = null;
  let wasWhole = false;
  for await (const { record, line, isShort } of csvRecords(stream, REQUIRED)) {
    const forecourt = toForecourt(record);
    cutAtLine = isShort && wasWhole && forecourt.siteId ? line : null;
    wasWhole = !isShort;
    yield forecourt;
  }
  if (cutAtLine) {
    throw new Error(
      `The file is cut off in line ${cutAtLine}. Download it again.`,
    );
  }
}
