import Supercluster from 'supercluster';
import { WORLD_DP } from './units.js';

/** From this zoom in, a zone's outline says more than a marker would. */
export const OUTLINE_ZOOM = 11;

/** Gives a function from a zoom to its `{ id, lat, lng, zones }` markers. */
export function clusterZones(zones) {
  const clusters = new Supercluster({
    extent: WORLD_DP,
    radius: 44,
    maxZoom: OUTLINE_ZOOM,
  }).load(
    zones.map(zone => ({
      type: 'Feature',
      properties: { zone },
      geometry: {
        type: 'Point',
        coordinates: [zone.centre.lng, zone.centre.lat],
      },
    })),
  );

  function toMarker(feature) {
    const [lng, lat] = feature.geometry.coordinates;
    const members = (
      feature.properties.cluster
        ? clusters.getLeaves(feature.id, Infinity)
        : [feature]
    ).map(({ properties }) => properties.zone);
    return { id: members.map(({ id }) => id).join(), lat, lng, zones: members };
  }

  return zoom =>
    zoom < OUTLINE_ZOOM
      ? clusters.getClusters([-180, -85, 180, 85], zoom).map(toMarker)
      : [];
}
