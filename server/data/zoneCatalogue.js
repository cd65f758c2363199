import { withZoneDefaults } from '@zoneahead/core/zones/zoneDefaults';
import { CLEAN_AIR_ZONES } from './cleanAirZones.js';
import { LOCAL_ZONES } from './localZones.js';
import { LONDON_ZONES } from './londonZones.js';
import { SCOTTISH_ZONES } from './scottishZones.js';

/** Every zone's rules, with no boundary. See docs/zone-rules.md. */
export const ZONE_CATALOGUE = [
  ...LONDON_ZONES,
  ...CLEAN_AIR_ZONES,
  ...SCOTTISH_ZONES,
  ...LOCAL_ZONES,
].map(withZoneDefaults);

export const ZONE_IDS = ZONE_CATALOGUE.map(zone => zone.id);
