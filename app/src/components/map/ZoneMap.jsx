import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { listOf } from '@zoneahead/core/format/words';
import { decodeRoute } from '@zoneahead/core/geometry/routeLine';
import { WHOLE_UK } from '../../config/wholeUk';
import { useDevice } from '../../hooks/useDevice';
import { useMinute } from '../../hooks/useMinute';
import { usePalette } from '../../hooks/usePalette';
import { useZoneAreas } from '../../hooks/useZoneAreas';
import { useZoneClusters } from '../../hooks/useZoneClusters';
import { useZones } from '../../hooks/useZones';
import { roundelLetters } from '../common/ZoneRoundel';
import ZoneListSheet from '../drive/ZoneListSheet';
import ZoneSheet from '../zones/ZoneSheet';
import ClusterPin from './ClusterPin';

const CLUSTER_ZOOM_STEPS = 3;

// Voice control finds a pin by what is written on it.
const writingOn = zones =>
  zones.length === 1 ? roundelLetters(zones[0].type) : `${zones.length} zones`;

const toMarker = ({ id, lat, lng, zones, outcome }) => ({
  id,
  lat,
  lng,
  label: `${writingOn(zones)}: ${listOf(zones.map(({ name }) => name))}`,
  view: <ClusterPin zones={zones} outcome={outcome} />,
  anchor: 'centre',
});

/** Every zone as it stands now for a vehicle. Tapping one explains it. */
export default function ZoneMap({ camera, vehicle, routePolyline, padding }) {
  const { MapCanvas } = useDevice();
  const { zonesAt } = useZones();
  const { primary } = usePalette();
  const view = { vehicle, time: useMinute(), zoom: camera.zoom };
  const clusters = useZoneClusters(view);
  const markers = useMemo(() => clusters.map(toMarker), [clusters]);
  const lines = useMemo(
    () =>
      routePolyline
        ? [
            {
              id: 'route',
              points: decodeRoute(routePolyline),
              color: primary,
              width: 6,
            },
          ]
        : [],
    [routePolyline, primary],
  );
  const [tapped, setTapped] = useState([]);
  const sheet = { vehicle, onClose: () => setTapped([]) };

  function openCluster(id) {
    const cluster = clusters.find(each => each.id === id);
    if (cluster.zones.length === 1) return setTapped(cluster.zones);
    camera.release();
    camera.zoomBy(CLUSTER_ZOOM_STEPS, cluster);
  }

  return (
    <>
      <MapCanvas
        ref={camera.map}
        label="Map of zones"
        style={StyleSheet.absoluteFill}
        padding={padding}
        initialCamera={WHOLE_UK}
        areas={useZoneAreas(view)}
        lines={lines}
        markers={markers}
        onPress={point => setTapped(zonesAt(point))}
        onMarkerPress={openCluster}
        onPan={camera.release}
        onCameraChange={camera.onCameraChange}
      />
      {tapped.length === 1 && <ZoneSheet zone={tapped[0]} {...sheet} />}
      {tapped.length > 1 && (
        <ZoneListSheet
          title="Zones at this spot"
          rows={tapped.map(zone => ({ zone, isInside: true }))}
          {...sheet}
        />
      )}
    </>
  );
}
