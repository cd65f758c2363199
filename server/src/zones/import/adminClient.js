import axios from 'axios';
import { MINUTE_MS } from '@zoneahead/core/time/units';

/** The zone editor's two calls, with failures worded for a terminal. */
export function createAdminClient({ publicUrl, adminToken }) {
  const client = axios.create({
    baseURL: publicUrl,
    // The server may drop a kept connection while boundaries are being read.
    headers: { Authorization: `Bearer ${adminToken}`, Connection: 'close' },
    timeout: 2 * MINUTE_MS,
    maxRedirects: 0,
  });
  const call = (method, data) =>
    client.request({ method, url: '/admin/zones', data }).then(
      response => response.data,
      error => {
        throw new Error(
          error.response?.data?.message ??
            `No ZoneAhead server answers at ${publicUrl}. Start it, or correct PUBLIC_URL.`,
        );
      },
    );
  return { fetchTable: () => call('get'), upload: body => call('post', body) };
}
