import { setTimeout as pause } from 'node:timers/promises';
import axios from 'axios';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { createTokenCache } from '../platform/tokenCache.js';
import { WEEKDAYS } from './cleaning/hours.js';
import { feedFault } from './feedFault.js';

const TIMEOUT_MS = 25 * SECOND_MS;
const MOST_REPLY_BYTES = 20_000_000;
const MOST_BATCHES = 100;
const MOST_WAITS = 3;
const LONGEST_WAIT_S = 60;

const GRADE_BY_CODE = { E10: 'E10', E5: 'E5', B7_STANDARD: 'B7' };

const toOffers = prices =>
  (prices ?? [])
    .map(entry => ({
      grade: GRADE_BY_CODE[String(entry.fuel_type).toUpperCase()],
      price: entry.price,
      pricedAt: entry.price_last_updated,
    }))
    .filter(offer => offer.grade);

function toForecourt(site, offers = []) {
  const location = site.location ?? {};
  const usualDays = site.opening_times?.usual_days;
  return {
    siteId: site.node_id,
    tradingName: site.trading_name,
    brandName: site.brand_name,
    addressLines: [location.address_line_1, location.address_line_2],
    town: location.city,
    postcode: location.postcode,
    lat: location.latitude,
    lng: location.longitude,
    isClosed: Boolean(site.temporary_closure || site.permanent_closure),
    isMotorway: Boolean(site.is_motorway_service_station),
    days: WEEKDAYS.map(name => {
      const { open, close, is_24_hours: isAllDay } = usualDays?.[name] ?? {};
      return { open, close, isAllDay };
    }),
    offers,
  };
}

async function waitingOutLimits(call) {
  for (let waits = 0; ; waits++) {
    try {
      return await call();
    } catch (error) {
      if (error.status !== 429 || waits === MOST_WAITS) throw error;
      const askedS = parseInt(error.response.headers['retry-after'], 10);
      const waitS = askedS < LONGEST_WAIT_S ? askedS : LONGEST_WAIT_S;
      await pause(waitS * SECOND_MS, null, { ref: false });
    }
  }
}

/** The government's Fuel Finder API, called one request at a time. */
export function createFuelFinderClient(settings, clock) {
  const http = axios.create({
    baseURL: settings.fuelFinderUrl,
    timeout: TIMEOUT_MS,
    maxContentLength: MOST_REPLY_BYTES,
    maxRedirects: 0,
  });

  const withToken = createTokenCache({
    clock,
    isRejected: error => error.status === 401 || error.status === 403,
    async fetchToken() {
      const reply = await http.post('/api/v1/oauth/generate_access_token', {
        client_id: settings.fuelFinderClientId,
        client_secret: settings.fuelFinderClientSecret,
      });
      const { access_token: token, expires_in } = reply.data?.data ?? {};
      if (!token) throw feedFault('NO_TOKEN', 'Fuel Finder sent no token');
      return { token, expiresInS: expires_in };
    },
  });

  async function readBatch(path, number) {
    const { status, data } = await waitingOutLimits(() =>
      withToken(token =>
        http.get(path, {
          params: { 'batch-number': number },
          headers: { Authorization: `Bearer ${token}` },
          // Past the last batch, the answer is 404.
          validateStatus: code => code === 200 || (code === 404 && number > 1),
        }),
      ),
    );
    const batch = status === 404 ? [] : (data?.data ?? data);
    if (Array.isArray(batch)) return batch;
    throw feedFault('NOT_A_LIST', 'Fuel Finder sent no list');
  }

  async function* readAll(path) {
    for (let number = 1; number <= MOST_BATCHES; number++) {
      const batch = await readBatch(path, number);
      if (!batch.length) return;
      yield* batch;
    }
    throw feedFault('ENDLESS', `Fuel Finder sent over ${MOST_BATCHES} batches`);
  }

  return {
    /** Every forecourt, in the shape that `loadForecourts` takes. */
    async *forecourts() {
      const offers = new Map();
      for await (const site of readAll('/api/v1/pfs/fuel-prices')) {
        offers.set(site.node_id, toOffers(site.fuel_prices));
      }
      for await (const site of readAll('/api/v1/pfs')) {
        yield toForecourt(site, offers.get(site.node_id));
      }
    },
  };
}
