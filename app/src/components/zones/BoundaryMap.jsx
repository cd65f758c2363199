import { useMemo, useState } from 'react';
import { useDevice } from '../../hooks/useDevice';
import { useZoneAreas } from '../../hooks/useZoneAreas';
import ExpandingMap from '../places/ExpandingMap';

const FIRST_ZOOM = 12;

const cornersOf = ({ coordinates }) =>
  coordinates.flatMap(([outer]) => outer.map(([lng, lat]) => ({ lat, lng })));

function BoundaryCanvas({ zone, vehicle, now, ...canvas }) {
  const { MapCanvas } = useDevice();
  const [zoom, setZoom] = useState(FIRST_ZOOM);
  const areas = useZoneAreas({ vehicle, time: now, zoom, zoneIds: [zone.id] });
  const corners = useMemo(() => cornersOf(zone.polygon), [zone.polygon]);
  return (
    <MapCanvas
      label={`Boundary of ${zone.name}`}
      initialCamera={{ ...zone.centre, zoom: FIRST_ZOOM }}
      fitTo={corners}
      areas={areas}
      onCameraChange={camera => setZoom(camera.zoom)}
      {...canvas}
    />
  );
}

export default function BoundaryMap(shown) {
  return (
    <ExpandingMap
      title={shown.zone.shortName}
      openLabel="Open the zone's map"
      drawMap={canvas => <BoundaryCanvas {...shown} {...canvas} />}
    />
  );
}
