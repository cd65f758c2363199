import axios from 'axios';
import { number, object, string } from 'yup';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { createTokenCache } from '../../platform/tokenCache.js';
import { readMotRecord } from './motRecord.js';

// For a whole lookup, sign-in and retry included. The app gives up at 15 s.
const TIMEOUT_MS = 7 * SECOND_MS;
const LARGEST_REPLY_BYTES = 2 ** 20;

const tokenRules = object({
  access_token: string().required(),
  expires_in: number().required(),
});

const codeOf = error => error.response?.data?.errorCode;

// An expired token is a 403, but so is an unknown key, which no new token cures.
const isTokenRejected = error =>
  error.response?.status === 401 || codeOf(error) === 'MOTH-FB-02';

// Any other 404 means that our own address for the service is wrong.
const isUnknownVehicle = error =>
  ['MOTH-NF-01', 'MOTH-IV-03'].includes(codeOf(error));

/** The DVSA MOT history API. */
export function createDvsaClient(settings, clock, timeoutMs = TIMEOUT_MS) {
  const http = axios.create({
    maxContentLength: LARGEST_REPLY_BYTES,
    maxRedirects: 0,
  });

  async function fetchToken() {
    const form = new URLSearchParams({
      grant_type: 'client_credentials',
      client_id: settings.dvsaClientId,
      client_secret: settings.dvsaClientSecret,
      scope: settings.dvsaScope,
    });
    const { data } = await http.post(settings.dvsaTokenUrl, form, {
      signal: AbortSignal.timeout(timeoutMs / 2),
    });
    const granted = tokenRules.validateSync(data);
    return { token: granted.access_token, expiresInS: granted.expires_in };
  }

  const withToken = createTokenCache({
    clock,
    fetchToken,
    isRejected: isTokenRejected,
  });

  return {
    /** A vehicle's MOT record, or null if DVSA has none. A failure throws. */
    async lookUp(registration) {
      const signal = AbortSignal.timeout(timeoutMs);
      const ask = token =>
        http.get(encodeURIComponent(registration), {
          baseURL: new URL(
            '/v1/trade/vehicles/registration',
            settings.dvsaApiUrl,
          ).href,
          headers: {
            Authorization: `Bearer ${token}`,
            'X-API-Key': settings.dvsaApiKey,
          },
          signal,
        });
      try {
        return readMotRecord((await withToken(ask)).data);
      } catch (error) {
        if (isUnknownVehicle(error)) return null;
        throw error;
      }
    },
  };
}
