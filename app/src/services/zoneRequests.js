import { tableTag } from '@zoneahead/core/zones/tableFormat';
import { toRequestFault } from '../api/requestFault';

const UNCHANGED = 304;

/** The server's zone table, or null when it is the one `held`. */
export async function fetchZoneTable(http, held) {
  const response = await http.asPublic({
    url: '/zones',
    headers: held ? { 'If-None-Match': tableTag(held) } : {},
    validateStatus: status => status === 200 || status === UNCHANGED,
  });
  if (response.status === UNCHANGED) return null;
  // Whatever else answers 200 must not replace the zones.
  if (!response.data?.outlines) throw toRequestFault({ response });
  return response.data;
}
