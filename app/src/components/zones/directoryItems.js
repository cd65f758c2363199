import { assessZone, outcomeOf } from '@zoneahead/core/zones/assessZone';

const GROUP_TITLES = {
  ban: 'Do not enter',
  charge: 'You pay',
  uncovered: 'Not covered: watch for signs',
  free: 'Nothing to pay',
};

const groupOf = (zone, vehicle, now) =>
  zone.polygon
    ? outcomeOf(zone, assessZone(zone, vehicle, now).applies)
    : 'uncovered';

/** Zones by what they mean for a vehicle in their hours, as list items. */
export function directoryItems(zones, vehicle, now) {
  const groups = zones.map(zone => groupOf(zone, vehicle, now));
  return Object.entries(GROUP_TITLES).flatMap(([group, title]) => {
    const members = zones.filter((_, place) => groups[place] === group);
    if (!members.length) return [];
    return [
      { key: `group:${group}`, title, count: members.length },
      ...members.map((zone, place) => ({
        key: zone.id,
        zone,
        isFirst: place === 0,
        isLast: place === members.length - 1,
      })),
    ];
  });
}
